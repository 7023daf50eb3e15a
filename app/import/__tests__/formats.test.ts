import { parse, unparse } from 'papaparse';

import { EXPECTED_SESSIONS, EXPORTS, HUCKLEBERRY_HEADER, NAPLING_HEADER } from './exportFixtures';
import { listSessions, previewLines } from './previewLines';

const rewriteRows = (text: string, rewriteRow: (cells: string[]) => string[], config = {}) =>
  unparse(parse<string[]>(text, { delimiter: ',' }).data.map(rewriteRow), config);

const REWRITES: [string, (text: string) => string][] = [
  ['no change', (text) => text],
  ['semicolons', (text) => rewriteRows(text, (cells) => cells, { delimiter: ';' })],
  ['tabs', (text) => rewriteRows(text, (cells) => cells, { delimiter: '\t' })],
  [
    'spaces before quotes',
    (text) => rewriteRows(text, (cells) => cells, { delimiter: ', ', quotes: true }),
  ],
  ['reversed columns', (text) => rewriteRows(text, (cells) => cells.reverse())],
  ['upper case', (text) => text.toUpperCase()],
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['mixed line ends', (text) => text.replace('\n', '\r\n')],
  ['blank rows', (text) => text.replaceAll('\n', '\n\n,,\n')],
  ['a title and export details', (text) => `Ada\nFrom,2026-10-01,To,2026-10-31\n\n${text}`],
];

describe.each(EXPORTS)('%s', (_, formatName, lines) => {
  test.each(REWRITES)('gives the same sessions when saved with %s', async (_, rewrite) => {
    const preview = await previewLines([rewrite(lines.join('\n'))]);

    expect(listSessions(preview)).toEqual(EXPECTED_SESSIONS);
    expect(preview).toMatchObject({ formatName, skippedRows: [] });
  });
});

test('keeps the kind, ratings and offset of a Napling row', async () => {
  const { sessions } = await previewLines([
    NAPLING_HEADER,
    '2026-10-21,nap,2026-10-21T23:00:07+05:30,2026-10-21T23:40:00+05:30,40,effort,fussy',
  ]);

  expect(sessions).toEqual([
    {
      kind: 'nap',
      start: Date.parse('2026-10-21T17:30:07Z'),
      end: Date.parse('2026-10-21T18:10:00Z'),
      ease: 'effort',
      mood: 'fussy',
      utcOffsetMin: 330,
    },
  ]);
});

test('prefers the end to the duration', async () => {
  const preview = await previewLines([
    HUCKLEBERRY_HEADER,
    'Sleep,2026-10-21 09:20,2026-10-21 10:30,01:09,,,,',
  ]);

  expect(listSessions(preview)).toEqual([['nap', '2026-10-21 09:20', 70]]);
});

test('takes the kind from the nap column of Baby Buddy', async () => {
  const { sessions } = await previewLines([
    'child_id,start,end,nap',
    '4,2026-10-21 05:00:00,2026-10-21 05:40:00,1',
    '4,2026-10-21 16:00:00,2026-10-21 16:40:00,0',
  ]);

  expect(sessions.map((session) => session.kind)).toEqual(['nap', 'night']);
});

test('counts the activities that it does not import', async () => {
  const { otherActivities } = await previewLines([
    HUCKLEBERRY_HEADER,
    'Growth,2026-10-21 07:00,,,6kg,,,',
    'Diaper,2026-10-21 08:00,,,,,Pee,',
    'Diaper,2026-10-21 09:00,,,,,Poo,',
    'Sleep,2026-10-21 09:20,2026-10-21 10:30,01:10,,,,',
  ]);

  expect(otherActivities).toEqual([
    { label: 'Diaper', rowCount: 2 },
    { label: 'Growth', rowCount: 1 },
  ]);
});
