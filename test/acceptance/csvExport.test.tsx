import { renderApp } from '@/test/renderApp';
import { buildDayRange, buildRoutine } from '@/test/summaryBuilders';
import { chooseOption, openTab, pressButton } from '@/test/userActions';
import { waitForSharedFile } from '@/test/waitForSharedFile';

test('exporting 14 days as CSV gives the header and one row for each session', async () => {
  const sessions = buildRoutine(buildDayRange('2026-12-20', '2027-01-09'), {
    naps: ['09:00-10:00', '13:00-14:30'],
  });
  const { services } = await renderApp({ sessions, now: '18:00' });

  await openTab('Insights');
  await pressButton('Export');
  await chooseOption('CSV');
  await pressButton('Share CSV');

  const { text } = await waitForSharedFile(services.fileSharing);
  const [header, ...rows] = text.split('\r\n');
  expect(header).toBe('date,kind,start,end,duration_min,ease,mood');
  expect(rows).toHaveLength(28);
  expect(rows[0]).toBe('2026-12-27,nap,2026-12-27T09:00:00+00:00,2026-12-27T10:00:00+00:00,60,,');
  expect(rows[27]).toBe('2027-01-09,nap,2027-01-09T13:00:00+00:00,2027-01-09T14:30:00+00:00,90,,');
});
