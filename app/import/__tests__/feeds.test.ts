import { buildBabyLog, buildFeed } from '@/test/builders';

import { BABY_CONNECT_HEADER, HUCKLEBERRY_HEADER } from './exportFixtures';
import { listFeeds, previewLines } from './previewLines';

const BOTTLE_ROW = 'Feed,2026-10-21 08:00,,,Formula,Bottle,90ml,';

test.each([
  [',,Formula,Bottle,3.5oz', ['bottle', 104, null]],
  [',,Formula,Bottle,"3,5 fl oz"', ['bottle', 104, null]],
  [',,Breast Milk,Bottle,90ml', ['bottle', 90, null]],
  [',,Formula,Bottle,', ['bottle', null, null]],
  ['2026-10-21 08:19,00:19,00:12R,Breast,00:07L', ['breastBoth', null, 19]],
  ['2026-10-21 08:07,00:07,,Breast,00:07L', ['breastLeft', null, 7]],
  ['2026-10-21 08:12,,00:12R,Breast,00:00L', ['breastRight', null, 12]],
])('reads the Huckleberry feed %s', async (cells, [type, amountMl, durationMin]) => {
  const preview = await previewLines([HUCKLEBERRY_HEADER, `Feed,2026-10-21 08:00,${cells},`]);

  expect(listFeeds(preview)).toEqual([[type, '2026-10-21 08:00', amountMl, durationMin]]);
});

test('reads the sides and amount from the sentence in a Baby Connect row', async () => {
  const preview = await previewLines([
    BABY_CONNECT_HEADER,
    '10/21/26 8:00 AM,10/21/26 8:45 AM,11,Nursing,,,Ada nursed (11m right),,Sam',
    '10/21/26 11:00 AM,10/21/26 11:20 AM,20,Bottle,5,Formula,Ada drank 5 oz of formula (20m),,Sam',
  ]);

  expect(listFeeds(preview)).toEqual([
    ['breastRight', '2026-10-21 08:00', null, 11],
    ['bottle', '2026-10-21 11:00', 148, 20],
  ]);
});

test('adds up the two sides of a Nara breastfeed', async () => {
  const preview = await previewLines([
    'typeKey,beginDatetimeLocal,FEED.BREAST_leftDurationSeconds,FEED.BREAST_rightDurationSeconds,SLEEP_durationSeconds',
    'FEED.BREAST,10/21/2026 8:00,420,305,',
  ]);

  expect(listFeeds(preview)).toEqual([['breastBoth', '2026-10-21 08:00', null, 12]]);
});

test('adds up breast milk and formula in a Nara bottle', async () => {
  const preview = await previewLines([
    'Type,Start Date/time,[Sleep] End Date/time,[Bottle Feed] Breast Milk Volume,[Bottle Feed] Breast Milk Volume Unit,[Bottle Feed] Formula Volume,[Bottle Feed] Formula Volume Unit',
    'Bottle Feed,2026-10-21 08:00:00,,40,ML,2,FLOZ',
  ]);

  expect(listFeeds(preview)).toEqual([['bottle', '2026-10-21 08:00', 99, null]]);
});

test('skips a feed that the file repeats', async () => {
  const { skippedRows } = await previewLines([HUCKLEBERRY_HEADER, BOTTLE_ROW, BOTTLE_ROW]);

  expect(skippedRows).toMatchObject([{ lineNumber: 3, reason: 'repeatedFeed' }]);
});

test('keeps two different bottles in the same minute', async () => {
  const { feeds } = await previewLines([
    HUCKLEBERRY_HEADER,
    BOTTLE_ROW,
    'Feed,2026-10-21 08:00,,,Breast Milk,Bottle,30ml,',
  ]);

  expect(feeds.map((feed) => feed.amountMl)).toEqual([90, 30]);
});

test('skips a feed whose type is already logged in that minute', async () => {
  const log = buildBabyLog({ feeds: [buildFeed('2026-10-21 08:00:42', { type: 'bottle' })] });

  const { skippedRows } = await previewLines([HUCKLEBERRY_HEADER, BOTTLE_ROW], { log });

  expect(skippedRows).toMatchObject([{ lineNumber: 2, reason: 'alreadyLogged' }]);
});

test.each([
  ['Feed,2026-10-21 08:00,,,Formula,Bottle,120oz,', 'feedTooLarge'],
  ['Feed,2026-10-21 08:00,2026-10-21 17:00,09:00,09:00R,Breast,,', 'feedTooLarge'],
  ['Feed,2027-01-09 12:01,,,Formula,Bottle,90ml,', 'inFuture'],
])('skips %s as %s', async (row, reason) => {
  const { skippedRows } = await previewLines([HUCKLEBERRY_HEADER, row]);

  expect(skippedRows).toMatchObject([{ lineNumber: 2, reason }]);
});
