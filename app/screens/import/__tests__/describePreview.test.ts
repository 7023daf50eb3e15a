import {
  describeDateSpan,
  describeOtherActivities,
  describeRecordCounts,
} from '../describePreview';

test.each([
  [1204, 1, '1,204 sleeps and 1 feed'],
  [1, 0, '1 sleep'],
  [0, 3, '3 feeds'],
])('describes %d sessions and %d feeds', (sessionCount, feedCount, expected) => {
  expect(describeRecordCounts(sessionCount, feedCount)).toBe(expected);
});

test.each([
  ['2026-10-21', '2026-10-21', '21 October 2026'],
  ['2026-10-21', '2026-12-02', '21 Oct – 2 Dec 2026'],
  ['2026-10-21', '2027-01-08', '21 Oct 2026 – 8 Jan 2027'],
])('describes the span from %s to %s', (first, last, expected) => {
  expect(describeDateSpan({ first, last })).toBe(expected);
});

test('names three other activities and counts the rest', () => {
  const activities = ['Diaper', 'Growth', 'Meds', 'Pump'].map((label) => ({ label, rowCount: 2 }));

  expect(describeOtherActivities(activities)).toBe('8 rows: Diaper, Growth, Meds and 1 more');
});
