import type { IconName } from '@/app/components/ui/Icon';
import {
  MAX_PDF_YEAR_COUNT,
  type ReportErrorCode,
  type ReportFormat,
} from '@/app/reports/reportFile';

export const FORMAT_LABELS: Record<ReportFormat, string> = { pdf: 'PDF', csv: 'CSV' };

export const FORMAT_ICONS: Record<ReportFormat, IconName> = { pdf: 'document-text', csv: 'list' };

export const FORMAT_DESCRIPTIONS: Record<ReportFormat, string> = {
  pdf: 'For a doctor or nurse: averages, weekly totals and a chart of each day.',
  csv: 'For a spreadsheet: one row for each sleep, with its times and ratings.',
};

export const REPORT_ERROR_MESSAGES: Record<ReportErrorCode, string> = {
  emptyRange: 'Choose dates that have sleep logged.',
  rangeTooLong: `A PDF covers up to ${MAX_PDF_YEAR_COUNT} years. Choose fewer days, or CSV.`,
};
