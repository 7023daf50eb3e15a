import { previewLines, runImport } from './previewLines';

const buildLines = (...dates: string[]) => [
  'Start,Duration (min)',
  ...dates.map((date) => `${date} 09:20,70`),
];

test.each([
  ['a later day over 12', ['5/6/26', '19/6/26'], '2026-06-05'],
  ['a later day over 12 in second position', ['5/6/26', '5/19/26'], '2026-05-06'],
  ['a date that the other order puts in the future', ['12/11/2026', '1/8/2027'], '2026-12-11'],
  ['a day that cannot be a year', ['26/06/05', '26/06/30'], '2026-06-05'],
  ['dates that read the same in both orders', ['6/6/26'], '2026-06-06'],
])('decides the order from %s', async (_, dates, first) => {
  const { dateSpan } = await previewLines(buildLines(...dates));

  expect(dateSpan?.first).toBe(first);
});

test('decides the order from a row that is not imported', async () => {
  const { dateSpan } = await previewLines([
    'Activity,Start,End',
    'Sleep,5/6/26 09:20,10:30',
    'Bath,5/19/26 18:00,18:15',
  ]);

  expect(dateSpan?.first).toBe('2026-05-06');
});

test('asks when day and month could be swapped in every row', async () => {
  expect(await runImport(buildLines('6/6/26', '5/6/26'))).toEqual({
    type: 'dateOrderQuestion',
    dateText: '5/6/26',
    options: [
      { dateOrder: 'dayFirst', date: '2026-06-05' },
      { dateOrder: 'monthFirst', date: '2026-05-06' },
    ],
  });
});

test('asks when the first number could be a recent year', async () => {
  expect(await runImport(buildLines('26/06/05'))).toMatchObject({
    options: [
      { dateOrder: 'dayFirst', date: '2005-06-26' },
      { dateOrder: 'yearFirst', date: '2026-06-05' },
    ],
  });
});

test('asks when rows contradict each other', async () => {
  expect(await runImport(buildLines('19/6/2026', '6/20/2026', '5/6/2026'))).toMatchObject({
    type: 'dateOrderQuestion',
    dateText: '5/6/2026',
  });
});

test.each([
  ['dayFirst', '2026-06-05'],
  ['monthFirst', '2026-05-06'],
] as const)('applies the answer %s', async (dateOrder, date) => {
  const { dateSpan } = await previewLines(buildLines('5/6/26'), { dateOrder });

  expect(dateSpan).toEqual({ first: date, last: date });
});

test('reports month-first dates that all lie ahead as future ones', async () => {
  const { skippedRows } = await previewLines(buildLines('6/19/2027'));

  expect(skippedRows).toMatchObject([{ lineNumber: 2, reason: 'inFuture' }]);
});
