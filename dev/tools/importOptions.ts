import { DATE_ORDERS, type DateOrder } from '@/app/import/cells/parseDate';
import type { ImportAnswers } from '@/app/import/previewImport';

/** The `parseArgs` options that answer the questions of an import. */
export const IMPORT_OPTIONS = {
  'date-order': { type: 'string' },
  child: { type: 'string' },
} as const;

export const DATE_ORDER_ARGUMENTS: Record<DateOrder, string> = {
  dayFirst: 'day-first',
  monthFirst: 'month-first',
  yearFirst: 'year-first',
};

export function parseImportAnswers(values: {
  'date-order'?: string;
  child?: string;
}): ImportAnswers {
  const argument = values['date-order'];
  const dateOrder = DATE_ORDERS.find((order) => DATE_ORDER_ARGUMENTS[order] === argument);
  if (argument !== undefined && dateOrder === undefined) {
    const choices = Object.values(DATE_ORDER_ARGUMENTS).join(', ');
    throw new Error(`--date-order must be one of ${choices}, got ${argument}`);
  }
  return { dateOrder, childName: values.child };
}
