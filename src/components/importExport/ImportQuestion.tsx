import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { StateCard } from '@/components/common/StateCard';
import { RadioRow } from '@/components/form/RadioRow';
import { parseCalendarDate } from '@/domain/importExport/csv/parseCalendarDate';
import { expandStoneNotation } from '@/domain/importExport/csv/stoneNotation';
import type { DateOrder, MissingOption, ParseOptions } from '@/domain/importExport/HistoryRow';
import { formatCalendarDate } from '@/domain/time/dateFormatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ImportLayout } from './ImportLayout';

const QUESTION_HEADINGS = {
  massUnit: { icon: Weight, title: 'What is the weight unit?' },
  stoneNotation: { icon: Weight, title: 'What comes after the point?' },
  dateOrder: { icon: CalendarDays, title: 'How are the dates written?' },
};
const MASS_UNITS = [
  { massUnit: 'kg', title: 'Kilograms' },
  { massUnit: 'lb', title: 'Pounds' },
  { massUnit: 'st', title: 'Stones' },
] as const;
const DATE_ORDER_TITLES: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

interface Answer {
  title: string;
  subtitle?: string;
  options: ParseOptions;
}

interface ImportQuestionProps {
  question: MissingOption;
  onAnswer: (options: ParseOptions) => void;
}

function listAnswers(question: MissingOption): Answer[] {
  if (question.missingOption === 'massUnit') {
    return MASS_UNITS.map(({ massUnit, title }) => ({
      title,
      subtitle: `${question.example} ${massUnit}`,
      options: { massUnit },
    }));
  }
  if (question.missingOption === 'stoneNotation') {
    return [
      {
        title: 'Pounds',
        subtitle: `${expandStoneNotation(question.example, 'stoneAndPounds')} lb`,
        options: { stoneNotation: 'stoneAndPounds' },
      },
      {
        title: 'Part of a stone',
        subtitle: 'A decimal, so .5 is 7 lb',
        options: { stoneNotation: 'decimal' },
      },
    ];
  }
  return question.candidates.map((dateOrder) => {
    const date = parseCalendarDate(question.example, dateOrder);
    return {
      title: DATE_ORDER_TITLES[dateOrder],
      subtitle: date ? formatCalendarDate(date) : 'Dates like this one are left out',
      options: { dateOrder },
    };
  });
}

export const ImportQuestion = ({ question, onAnswer }: ImportQuestionProps): ReactElement => {
  const [selectedAnswer, setSelectedAnswer] = useState<Answer | null>(null);
  const heading = QUESTION_HEADINGS[question.missingOption];
  useAnnouncement(heading.title);

  function handleContinue(): void {
    if (selectedAnswer) onAnswer(selectedAnswer.options);
  }

  return (
    <ImportLayout
      footer={<Button label="Continue" isDisabled={!selectedAnswer} onPress={handleContinue} />}
    >
      <StateCard {...heading} message={`The file doesn’t say how to read “${question.example}”.`} />
      <ListGroup role="radiogroup">
        {listAnswers(question).map((answer) => (
          <RadioRow
            key={answer.title}
            title={answer.title}
            subtitle={answer.subtitle}
            isSelected={answer.title === selectedAnswer?.title}
            onSelect={() => setSelectedAnswer(answer)}
          />
        ))}
      </ListGroup>
    </ImportLayout>
  );
};
