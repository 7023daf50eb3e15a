import { type ImportFormat, KIND_PATTERNS } from './importFormat';

const START_NAMES = [
  'Start',
  'Started',
  'Begin',
  'Began',
  'Sleep onset',
  'Nap began',
  'Sleep start',
  'Nap start',
  'From',
];
const ASLEEP_NAMES = ['Fell asleep', 'Went to sleep'];
const END_NAMES = [
  'End',
  'Ended',
  'Stop',
  'Finish',
  'Sleep end',
  'Sleep offset',
  'Nap end',
  'Nap ended',
  'To',
  'Until',
];
const AWAKE_NAMES = ['Woke up', 'Woke', 'Wake up', 'Wake', 'Awake', 'Up'];
const DURATION_NAMES = ['Duration', 'Length', 'Sleep duration', 'Sleep length', 'Nap length'];
const DURATION_UNITS = ['min', 'mins', 'minutes', 'h', 'hr', 'hrs', 'hours', 'sec', 'seconds'];

function listTimeHeaders(names: readonly string[]): string[] {
  return names.flatMap((name) => [
    name,
    `${name} time`,
    `${name} at`,
    `${name} date time`,
    `Time ${name}`,
  ]);
}

const DURATION_HEADERS = [
  ...DURATION_NAMES.flatMap((name) => [
    ...DURATION_UNITS.flatMap((unit) => [`${name} (${unit})`, `${name} in ${unit}`]),
    name,
  ]),
  ...DURATION_UNITS.flatMap((unit) => [unit, `${unit} slept`, `Slept (${unit})`]),
];

/** A parent's own sheet with one sleep in each row. */
export const SPREADSHEET_FORMAT: ImportFormat = {
  name: 'Spreadsheet',
  headers: {
    activity: ['Activity', 'Event', 'Event type', 'Type', 'Category', 'Kind'],
    child: ['Baby', 'Baby name', 'Child', 'Child name', 'Name', 'Child ID'],
    timeZone: ['Time zone'],
    start: [
      ...listTimeHeaders([...START_NAMES, ...ASLEEP_NAMES]),
      'Asleep',
      'Asleep at',
      // `Time asleep` and `Sleep time` come late, because some sheets keep a duration there.
      ...listTimeHeaders(['Bed', 'Put down', 'Down', 'Asleep', 'Sleep']),
      ...['Date and time', 'Date time', 'Timestamp', 'Time', 'Start date', 'Date'],
    ],
    startDate: ['Start date', 'Date', 'Sleep date', 'Day'],
    end: [...listTimeHeaders([...END_NAMES, ...AWAKE_NAMES]), 'End date'],
    endDate: ['End date', 'Wake date'],
    duration: DURATION_HEADERS,
    kind: ['Kind', 'Sleep type', 'Nap or night', 'Nap/night', 'Type'],
    isNap: ['Nap', 'Is nap'],
    ease: ['Ease'],
    mood: ['Mood', 'Wake mood'],
  },
  requiredFields: [],
  activityPatterns: {
    sleep: new RegExp(
      `^$|^\\W*(a?sleep|sleeping|slept)\\W*$|${KIND_PATTERNS.nap.source}|${KIND_PATTERNS.night.source}`,
    ),
  },
};
