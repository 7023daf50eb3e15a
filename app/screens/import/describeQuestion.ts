import { parseCalendarDate } from '@/app/domain/time';
import type { DateOrder } from '@/app/import/cells/parseDate';
import type { DateOrderQuestion } from '@/app/import/detectDateOrder';
import type { ChildQuestion, ImportAnswers } from '@/app/import/previewImport';
import { formatCount } from '@/app/text/formatQuantity';
import { formatLongDate } from '@/app/text/formatTime';

export type Question = ChildQuestion | DateOrderQuestion;

interface QuestionText {
  title: string;
  message: string;
  choices: { label: string; description: string; answer: ImportAnswers }[];
}

/** Bounds the list when a name column holds free text. */
const MAX_CHILD_CHOICE_COUNT = 50;

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day, month, year',
  monthFirst: 'Month, day, year',
  yearFirst: 'Year, month, day',
};

export function describeQuestion(question: Question, babyName: string): QuestionText {
  if (question.type === 'childQuestion') {
    return {
      title: 'Which child?',
      message: `This file has ${question.children.length} children. The one you choose goes into ${babyName}’s log.`,
      choices: question.children.slice(0, MAX_CHILD_CHOICE_COUNT).map(({ label, rowCount }) => ({
        label: /^\d+$/.test(label) ? `Child ${label}` : label,
        description: formatCount(rowCount, 'entry', 'entries'),
        answer: { childName: label },
      })),
    };
  }
  return {
    title: `Which date is ${question.dateText}?`,
    message: 'It can be read more than one way. Your answer applies to the whole file.',
    choices: question.options.map(({ dateOrder, date }) => ({
      label: date === null ? 'Not a date' : formatLongDate(parseCalendarDate(date)),
      description: DATE_ORDER_LABELS[dateOrder],
      answer: { dateOrder },
    })),
  };
}
