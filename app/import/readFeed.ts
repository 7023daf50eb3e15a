import type { FeedType } from '@/app/domain/records';
import { getSum } from '@/app/domain/statistics';
import { type Instant, MINUTE_MS } from '@/app/domain/time';
import { validateFeed } from '@/app/domain/validation/validateFeed';

import { parseAmountMl } from './cells/parseAmount';
import { parseDurationMs } from './cells/parseDuration';
import type { ImportFormat } from './formats/importFormat';
import { type ImportedFeed, isSkip, type Skip } from './importedRecords';
import type { ImportRow } from './importRow';
import type { ImportFile } from './readImportFile';
import type { RowTimes } from './readRowTimes';

/** Matches `500` and `00:08R`, but not `00:00L`. */
const NON_ZERO_PATTERN = /[1-9]/;

function readType({ cells }: ImportRow, { sidePatterns }: ImportFormat): FeedType {
  const method = cells.feedMethod ?? '';
  if (/bottle/i.test(method)) return 'bottle';
  if (!/breast|nursing/i.test(method)) return 'other';

  const isUsed = (side: 'leftSide' | 'rightSide'): boolean =>
    (sidePatterns?.[side] ?? NON_ZERO_PATTERN).test(cells[side] ?? '');
  if (isUsed('leftSide')) return isUsed('rightSide') ? 'breastBoth' : 'breastLeft';
  return isUsed('rightSide') ? 'breastRight' : 'other';
}

/** A mixed bottle lists breast milk and formula separately. */
function readAmountMl({ cells }: ImportRow): number | null {
  const parseCells = (amount = '', unit = ''): number => parseAmountMl(`${amount} ${unit}`) ?? 0;
  const mixedAmountMl =
    parseCells(cells.breastMilkAmount, cells.breastMilkUnit) +
    parseCells(cells.formulaAmount, cells.formulaUnit);
  return mixedAmountMl || parseCells(cells.amount, cells.amountUnit) || null;
}

/** A stated duration wins over the end, because it leaves out the pauses of a feeding timer. */
function readDurationMin({ cells }: ImportRow, times: RowTimes, unitMs: number): number | null {
  const parseCell = (cell = ''): number => parseDurationMs(cell, unitMs) ?? 0;
  const durationMs =
    parseCell(cells.duration) ||
    getSum([cells.leftSide, cells.rightSide].map(parseCell)) ||
    (isSkip(times.end) ? 0 : times.end - times.start);
  return durationMs > 0 ? Math.max(1, Math.round(durationMs / MINUTE_MS)) : null;
}

export function readFeed(
  row: ImportRow,
  times: RowTimes,
  file: ImportFile,
  now: Instant,
): ImportedFeed | Skip {
  const feed: ImportedFeed = {
    time: times.start,
    type: readType(row, file.format),
    amountMl: readAmountMl(row),
    durationMin: readDurationMin(row, times, file.durationUnitMs),
    utcOffsetMin: times.utcOffsetMin,
  };
  const errors = validateFeed(feed, { now });
  if (!errors) return feed;
  return { reason: errors.time ?? 'feedTooLarge' };
}
