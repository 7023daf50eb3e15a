import type { SleepKind } from '@/app/domain/records';

/** What a column can mean. One column may serve several fields. */
export const FIELDS = [
  'activity',
  'child',
  'timeZone',
  'start',
  'startDate',
  'end',
  'endDate',
  'duration',
  'kind',
  'isNap',
  'ease',
  'mood',
  'feedMethod',
  'leftSide',
  'rightSide',
  'amount',
  'amountUnit',
  'breastMilkAmount',
  'breastMilkUnit',
  'formulaAmount',
  'formulaUnit',
] as const;

export type Field = (typeof FIELDS)[number];

/** `other` is an activity that Napling does not track, and `missing` is a blank cell. */
export type Activity = 'sleep' | 'feed' | 'other' | 'missing';

/** Describes one app's export. Headers and activities are compared through `normalizeLabel`. */
export interface ImportFormat {
  /** Shown to the user. */
  name: string;
  /** The headers that each field may have, in order of preference. */
  headers: Partial<Record<Field, readonly string[]>>;
  /** The fields that identify the format, besides a start and an end or duration. */
  requiredFields: readonly Field[];
  /** Patterns for the `activity` cell. Every row is a sleep in a file without that column. */
  activityPatterns?: { sleep: RegExp; feed?: RegExp };
  /** Patterns for side cells that hold a sentence. By default they hold the time on that side. */
  sidePatterns?: { leftSide: RegExp; rightSide: RegExp };
}

/** `Noon nap` and `Nap (car)` are naps. `Nappy`, `Failed nap` and `Night feed` match neither kind. */
export const KIND_PATTERNS: Record<SleepKind, RegExp> = {
  nap: /^(?!no\d*nap|pre|post|.*(skip|refus|fail|miss|attempt|routine|feed|bottle|w[ao]ke)).*nap(?!p[yi])|^day(time)?(sleep)?$/,
  night: /^\W*((sleep|over)?night(time)?(sleep)?\d*|bed(time)?)\W*$/,
};
