import { parseDate } from '../parseDate';

test.each([
  '2026-10-21',
  '2026/10/21',
  '2026. 10. 21.',
  '21/10/2026',
  '21.10.26',
  '21-Oct-26',
  '21st October 2026',
  'Oct. 21, 2026',
  'Wednesday, October 21, 2026',
  '46316',
])('reads %s as 21 October 2026', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe(Date.parse('2026-10-21'));
});

test.each([
  '',
  '10/21/2026',
  '29/2/2026',
  '21/10',
  '21/10/202',
  '21/10/2569',
  '21 Okt 2026',
  '2026',
])('rejects %j in day-first order', (text) => {
  expect(parseDate(text, 'dayFirst')).toBeNull();
});
