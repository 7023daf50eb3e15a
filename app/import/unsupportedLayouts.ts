/** Columns of the feeding, pumping and play files that some apps export beside the sleep file. */
const OTHER_ACTIVITY_PATTERN =
  /amount|^(start)?side$|^(left|right)|milestone|otheractivity|startcondition|feed(ing)?type/;
const SLEEP_PATTERN = /sleep|slept|nap(?!p)|bed|w[ao]ke/;
const NUMBERED_NAP_PATTERN = /nap\d|\d(st|nd|rd|th)nap|(first|second|morning|afternoon)nap/;
const BEDTIME_PATTERN = /^bed(time)?$/;
const NAP_FIGURE_PATTERN = /^naps?(start|end|time|length|duration|$)/;
export const WAKE_PATTERN = /w[ao]ke/i;

export function isOtherActivityFile(labels: readonly string[]): boolean {
  return (
    labels.some((label) => OTHER_ACTIVITY_PATTERN.test(label)) &&
    !labels.some((label) => SLEEP_PATTERN.test(label))
  );
}

/** True for a row that is a whole day: a bedtime with a nap, or after that morning's wake. */
function isDayPerRow(labels: readonly string[]): boolean {
  const bedtimeIndex = labels.findIndex((label) => BEDTIME_PATTERN.test(label));
  return (
    bedtimeIndex >= 0 &&
    labels.some(
      (label, index) =>
        NAP_FIGURE_PATTERN.test(label) || (index < bedtimeIndex && WAKE_PATTERN.test(label)),
    )
  );
}

/** True for `Nap 1, Nap 2`, for `Wake, Bedtime` and for `Start, End, Start, End`. */
export function hasSeveralSleepsPerRow(labels: readonly string[], startLabel?: string): boolean {
  return (
    labels.filter((label) => NUMBERED_NAP_PATTERN.test(label)).length > 1 ||
    isDayPerRow(labels) ||
    labels.filter((label) => label.replace(/\d+$/, '') === startLabel).length > 1
  );
}
