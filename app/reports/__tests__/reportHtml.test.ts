import type { BabyLog } from '@/app/domain/records';
import { buildBaby, buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange, buildRoutine } from '@/test/summaryBuilders';
import { setTimeZone } from '@/test/timeZone';

import { createReportHtml } from '../pdf/reportHtml';
import type { ReportOptions } from '../pdf/reportOptions';

function createHtml(
  log: Partial<BabyLog>,
  range = buildDayRange('2026-12-27', '2027-01-09'),
  options: Partial<ReportOptions> = {},
) {
  return createReportHtml(buildBabyLog(log), range, {
    now: parseTime('12:00'),
    clockFormat: '24h',
    amountUnit: 'ml',
    ...options,
  });
}

/** The text nodes of `html`, separated by `|`. */
const extractText = (html: string) => html.replace(/(\s*<[^>]+>\s*)+/g, '|').replace(/\s+/g, ' ');

const buildFullDays = (firstDate: string, lastDate?: string) =>
  buildRoutine(buildDayRange(firstDate, lastDate), {
    naps: ['09:30-11:00', '14:00-15:30'],
    night: ['19:00-23:50', '00:10-06:00'],
  });

describe('the profile', () => {
  test('keeps a name with markup as text', () => {
    const html = createHtml({ baby: buildBaby({ name: '<b>Zoë & "Jo"/李' }) });

    expect(html).toContain('>&lt;b&gt;Zoë &amp; &quot;Jo&quot;/李</h1>');
    expect(html).not.toContain('<b>Zoë');
  });

  test.each([true, false])('gives both ages when useAdjustedAge is %s', (useAdjustedAge) => {
    const baby = buildBaby({
      birthDate: '2026-10-09',
      premature: true,
      gestationalWeeks: 32,
      useAdjustedAge,
    });

    expect(extractText(createHtml({ baby }))).toContain(
      '|Born|9 October 2026, at 32 weeks|Age on 9 Jan 2027|3 months|Adjusted age|5 weeks|',
    );
  });
});

describe('the daily table', () => {
  test('keeps a night whole under the date on which it began', () => {
    expect(extractText(createHtml({ sessions: buildFullDays('2027-01-03') }))).toContain(
      '|Sun 3 Jan|13 h 40 m|3 h 0 m|2|10 h 40 m|19:00 – 06:00|5 h 50 m|1|–|–|Mon 4 Jan|–|',
    );
  });

  test('follows the clock format and the amount unit', () => {
    const feeds = [buildFeed('2027-01-03 08:00', { amountMl: 133 }), buildFeed('2027-01-03 12:00')];
    const log = { sessions: buildFullDays('2027-01-03'), feeds };

    const html = createHtml(log, buildDayRange('2027-01-03'), {
      clockFormat: '12h',
      amountUnit: 'oz',
    });

    expect(extractText(html)).toContain('|7:00 pm – 6:00 am|5 h 50 m|1|2|4.5 oz|');
  });

  test('shows a night logged in London at its London times in New York', () => {
    setTimeZone('Europe/London');
    const sessions = buildRoutine(buildDayRange('2027-01-03'), { night: ['19:30-06:30'] });
    setTimeZone('America/New_York');

    expect(extractText(createHtml({ sessions }))).toContain(
      '|Sun 3 Jan|11 h 0 m|–|–|11 h 0 m|19:30 – 06:30|',
    );
  });

  test('starts on the first logged day', () => {
    expect(extractText(createHtml({ sessions: buildFullDays('2027-01-07') }))).toContain(
      '|Day by day|7 – 9 Jan 2027|',
    );
  });
});

test('marks partly logged days and leaves them out of the day sleep average', () => {
  const nights = buildRoutine(buildDayRange('2027-01-02', '2027-01-06'), {
    night: ['19:30-06:30'],
  });

  const text = extractText(
    createHtml({ sessions: [...nights, ...buildFullDays('2027-01-07', '2027-01-08')] }),
  );

  expect(text.match(/\|Partly logged/g)).toHaveLength(5);
  expect(text).toContain('|Day sleep|3 h 0 m|From 2 days|');
});

test('totals each week', () => {
  expect(
    extractText(createHtml({ sessions: buildFullDays('2026-12-27', '2027-01-08') })),
  ).toContain(
    '|27 Dec – 2 Jan|7 of 7|95 h 40 m|21 h 0 m|14|74 h 40 m|5 h 50 m|13 h 40 m|3 h 0 m|10 h 40 m|3 – 9 Jan|6 of 7|',
  );
});

test('counts the ratings', () => {
  const sessions = [buildSleepSession('09:00', '10:00', { ease: 'hard', mood: 'calm' })];

  expect(extractText(createHtml({ sessions }))).toContain(
    'Falling asleep: easy 0, some effort 0, hard 1. On waking: calm 1, fussy 0.',
  );
});

describe('the 24-hour chart', () => {
  const extractBlocks = (html: string) =>
    html.slice(html.indexOf('24-hour chart')).match(/class="\w+" x="[\d.]+%" width="[\d.]+%"/g);

  test.each(['2026-10-24', '2026-03-28', '2026-06-01'])(
    'draws the night of %s in Berlin at its wall-clock times',
    (date) => {
      setTimeZone('Europe/Berlin');
      const sessions = buildRoutine(buildDayRange(date), { night: ['20:00-05:00'] });

      expect(extractBlocks(createHtml({ sessions }, buildDayRange(date)))).toEqual([
        'class="night" x="50%" width="37.5%"',
      ]);
    },
  );

  test('continues a sleep that passes 08:00 on the next row', () => {
    const sessions = buildRoutine(buildDayRange('2027-01-07'), { night: ['20:00-09:30'] });

    expect(extractBlocks(createHtml({ sessions }))).toEqual([
      'class="night" x="50%" width="50%"',
      'class="night" x="0%" width="6.25%"',
    ]);
  });
});

describe('a report of a year', () => {
  const html = createHtml(
    { sessions: buildFullDays('2026-01-01', '2026-12-31') },
    buildDayRange('2026-01-01', '2026-12-31'),
  );

  test('has a row for every day', () => {
    expect(html.match(/19:00 – 06:00/g)).toHaveLength(365);
  });

  test('repeats the column headers on every page with rows', () => {
    const pagesWithRows = html.split('class="page"').filter((page) => page.includes('<td>'));

    expect(pagesWithRows).toEqual(Array(20).fill(expect.stringContaining('<thead>')));
  });

  test('averages its last 14 days', () => {
    expect(extractText(html)).toContain('|An average day|18 – 31 Dec 2026|');
  });
});
