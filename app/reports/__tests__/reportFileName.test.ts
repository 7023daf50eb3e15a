import { buildDayRange } from '@/test/summaryBuilders';

import { createReportFileName } from '../reportFileName';

test.each([
  ['Mila', 'Mila-sleep-2026-12-27-to-2027-01-09.pdf'],
  ['<b>Zoë & "Jo"/李', 'b-Zoë-Jo-李-sleep-2026-12-27-to-2027-01-09.pdf'],
  ['../..\\Mila\n%2F', 'Mila-2F-sleep-2026-12-27-to-2027-01-09.pdf'],
  ['मीरा', 'मीरा-sleep-2026-12-27-to-2027-01-09.pdf'],
  ['👶❤️', 'sleep-2026-12-27-to-2027-01-09.pdf'],
])('keeps only the letters and digits of %j', (babyName, expectedFileName) => {
  const range = buildDayRange('2026-12-27', '2027-01-09');

  expect(createReportFileName(babyName, range, 'pdf')).toBe(expectedFileName);
});
