import { computeInsights } from '@/app/domain/summaries/insights';
import { buildBabyLog, parseTime } from '@/test/builders';

import { getTrendAxisLabels } from '../trendAxisLabels';

test.each([
  [1, ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
  [4, ['12 Dec', '19 Dec', '26 Dec', '2 Jan', '9 Jan']],
  [13, ['Nov', 'Dec', 'Jan']],
  [52, ['Feb', 'Apr', 'Jun', 'Aug', 'Oct', 'Dec']],
])('labels a chart of %d weeks', (weekCount, expectedLabels) => {
  const { trend } = computeInsights(buildBabyLog(), weekCount, parseTime('12:00'));

  expect(getTrendAxisLabels(trend, 6).map(({ text }) => text)).toEqual(expectedLabels);
});
