import { describeOtherActivities } from '../describePreview';

test('names three other activities and counts the rest', () => {
  const activities = ['Diaper', 'Growth', 'Meds', 'Pump'].map((label) => ({ label, rowCount: 2 }));

  expect(describeOtherActivities(activities)).toBe('8 rows: Diaper, Growth, Meds and 1 more');
});
