import { lightFormat } from 'date-fns/lightFormat';
import { setHours } from 'date-fns/setHours';
import { setMinutes } from 'date-fns/setMinutes';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { formatClockTime } from '@/domain/time/dateFormatting';
import { parseClockTime } from '@/domain/time/localTime';
import { useCalendarSettings } from '@/hooks/useCalendarSettings';

import type { FieldProps } from './FormField';
import { SelectField } from './SelectField';
import { WheelColumn } from './WheelColumn';
import { WheelSheet } from './WheelSheet';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

export const TimeField = ({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement => {
  const { uses24HourClock } = useCalendarSettings();
  const time = parseClockTime(value);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(time);

  function handleOpen(): void {
    setDraft(time);
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Clock}
        valueText={formatClockTime(time, uses24HourClock)}
        onPress={handleOpen}
      />
      <WheelSheet
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onConfirm={() => onChange(lightFormat(draft, 'HH:mm'))}
        onClose={() => setIsSheetVisible(false)}
      >
        <WheelColumn
          label="Hour"
          minimum={0}
          maximum={23}
          value={draft.getHours()}
          formatValue={(hour) => lightFormat(setHours(draft, hour), uses24HourClock ? 'HH' : 'h a')}
          onChange={(hour) => setDraft((date) => setHours(date, hour))}
        />
        <WheelColumn
          label="Minute"
          minimum={0}
          maximum={59}
          value={draft.getMinutes()}
          formatValue={(minute) => String(minute).padStart(2, '0')}
          onChange={(minute) => setDraft((date) => setMinutes(date, minute))}
        />
      </WheelSheet>
    </>
  );
};
