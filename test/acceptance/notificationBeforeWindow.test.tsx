import { screen } from '@testing-library/react-native';

import { parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { chooseOption, openTab, pressButton, toggleSwitch } from '@/test/userActions';

test.each([
  ['02:00', '01:20', '03:15 – 04:00', '03:05'],
  ['10:00', '09:20', '11:15 – 12:00', '11:05'],
  ['18:00', '17:20', '19:15 – 20:00', '19:05'],
  ['23:50', '23:10', '01:05 – 01:50', '2027-01-10 00:55'],
])(
  'a nap that ends at %s schedules a notification 10 minutes before the window',
  async (end, start, expectedWindow, expectedTime) => {
    const { services, setTime } = await renderApp({ now: start, settings: { leadMin: 10 } });
    await openTab('Settings');
    await toggleSwitch('Remind me');
    await openTab('Home');
    await chooseOption('Nap');
    await pressButton('Start nap');
    await setTime(end);
    await pressButton('End sleep');
    await pressButton('Skip');

    expect(screen.getByText(expectedWindow)).toBeOnTheScreen();
    expect(services.notifier.scheduled).toMatchObject([{ at: parseTime(expectedTime) }]);
  },
);
