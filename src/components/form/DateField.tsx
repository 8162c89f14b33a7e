import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { setMonth } from 'date-fns/setMonth';
import { addYears } from 'date-fns/addYears';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { toCalendarDate } from '@/domain/time/localTime';

import type { FieldProps } from './FormField';
import { SelectField } from './SelectField';
import { WheelColumn } from './WheelColumn';
import { WheelSheet } from './WheelSheet';

/** All dates are `yyyy-MM-dd`. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string) => void;
  minimumYear: number;
  maximumYear: number;
  /** The wheels' position while `value` is null. Defaults to today. */
  initialDate?: string;
  placeholder?: string;
}

function formatMonthIndex(monthIndex: number): string {
  return format(new Date(2000, monthIndex), 'MMM');
}

export const DateField = ({
  value,
  onChange,
  minimumYear,
  maximumYear,
  initialDate,
  ...fieldProps
}: DateFieldProps): ReactElement => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(() => new Date());

  function handleOpen(): void {
    setDraft(parseISO(value ?? initialDate ?? toCalendarDate(new Date())));
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        valueText={value === null ? null : formatCalendarDate(value)}
        onPress={handleOpen}
      />
      <WheelSheet
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onConfirm={() => onChange(toCalendarDate(draft))}
        onClose={() => setIsSheetVisible(false)}
      >
        <WheelColumn
          label="Day"
          minimum={1}
          maximum={getDaysInMonth(draft)}
          value={draft.getDate()}
          onChange={(day) => setDraft((date) => setDate(date, day))}
        />
        <WheelColumn
          label="Month"
          minimum={0}
          maximum={11}
          value={draft.getMonth()}
          formatValue={formatMonthIndex}
          onChange={(monthIndex) => setDraft((date) => setMonth(date, monthIndex))}
        />
        <WheelColumn
          label="Year"
          minimum={minimumYear}
          maximum={maximumYear}
          value={draft.getFullYear()}
          // addYears maps 29 February to 28 February; setYear overflows into March.
          onChange={(year) => setDraft((date) => addYears(date, year - date.getFullYear()))}
        />
      </WheelSheet>
    </>
  );
};
