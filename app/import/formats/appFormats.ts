import type { ImportFormat } from './importFormat';

export const NAPLING_FORMAT: ImportFormat = {
  name: 'Napling',
  headers: {
    startDate: ['date'],
    kind: ['kind'],
    start: ['start'],
    end: ['end'],
    duration: ['duration_min'],
    ease: ['ease'],
    mood: ['mood'],
  },
  requiredFields: ['startDate', 'kind', 'end', 'duration', 'ease', 'mood'],
};

const HUCKLEBERRY: ImportFormat = {
  name: 'Huckleberry',
  headers: {
    activity: ['Type'],
    start: ['Start'],
    end: ['End'],
    duration: ['Duration'],
    feedMethod: ['Start Location'],
    rightSide: ['Start Condition'],
    leftSide: ['End Condition'],
    amount: ['End Condition'],
  },
  requiredFields: ['activity', 'feedMethod'],
  activityPatterns: { sleep: /^sleep$/, feed: /^feed$/ },
};

/** Newer exports have headers such as `[Sleep] End Date/time`, older ones `SLEEP_endDatetimeLocal`. */
const NARA: ImportFormat = {
  name: 'Nara',
  headers: {
    activity: ['Type', 'typeKey'],
    child: ['Profile Name', 'childKey'],
    timeZone: ['Time Zone'],
    // The epoch columns are not read, because a spreadsheet rounds them to values like 1.7735E+12.
    start: ['Start Date/time', 'beginDatetimeLocal'],
    end: ['[Sleep] End Date/time', 'SLEEP_endDatetimeLocal'],
    duration: ['[Sleep] Duration (Seconds)'],
    feedMethod: ['Type', 'typeKey'],
    leftSide: ['[Breastfeed] Left Duration (Seconds)', 'FEED.BREAST_leftDurationSeconds'],
    rightSide: ['[Breastfeed] Right Duration (Seconds)', 'FEED.BREAST_rightDurationSeconds'],
    amount: ['[Bottle Feed] Volume', 'FEED.BOTTLE_volume'],
    amountUnit: ['[Bottle Feed] Volume Unit', 'FEED.BOTTLE_volumeUnit'],
    breastMilkAmount: ['[Bottle Feed] Breast Milk Volume', 'FEED.BOTTLE_breastMilkVolume'],
    breastMilkUnit: ['[Bottle Feed] Breast Milk Volume Unit', 'FEED.BOTTLE_breastMilkVolumeUnit'],
    formulaAmount: ['[Bottle Feed] Formula Volume', 'FEED.BOTTLE_formulaVolume'],
    formulaUnit: ['[Bottle Feed] Formula Volume Unit', 'FEED.BOTTLE_formulaVolumeUnit'],
  },
  requiredFields: ['activity'],
  activityPatterns: {
    sleep: /^sleep$/,
    feed: /^(breast|bottle|combo)feed$|^feed(breast|bottle|combo)$/,
  },
};

const BABY_CONNECT: ImportFormat = {
  name: 'Baby Connect',
  headers: {
    activity: ['Activity'],
    child: ['Child Name', 'Child'],
    start: ['Date and Time', 'Start Time'],
    end: ['End Time'],
    duration: ['Duration (min)'],
    feedMethod: ['Activity'],
    // `Quantity` has no unit. `Text` reads "drank 4 oz of formula" or "nursed (10m left, 7m right)".
    amount: ['Text'],
    leftSide: ['Text'],
    rightSide: ['Text'],
  },
  requiredFields: ['activity', 'amount'],
  activityPatterns: { sleep: /^sleep$/, feed: /^(bottle|nursing)$/ },
  sidePatterns: { leftSide: /\bleft\b/i, rightSide: /\bright\b/i },
};

const BABY_BUDDY: ImportFormat = {
  name: 'Baby Buddy',
  headers: {
    child: ['child_first_name', 'child_id'],
    start: ['start'],
    end: ['end'],
    duration: ['duration'],
    isNap: ['nap'],
  },
  requiredFields: ['child'],
};

const BABY_TRACKER: ImportFormat = {
  name: 'Baby Tracker',
  headers: {
    child: ['Baby'],
    start: ['Time'],
    duration: ['Duration (min)', 'Duration (minutes)', 'Duration'],
  },
  requiredFields: ['child'],
};

const GLOW: ImportFormat = {
  name: 'Glow',
  headers: { start: ['Begin time'], end: ['End time'] },
  requiredFields: [],
};

export const OTHER_APP_FORMATS: readonly ImportFormat[] = [
  HUCKLEBERRY,
  BABY_TRACKER,
  NARA,
  GLOW,
  BABY_CONNECT,
  BABY_BUDDY,
];
