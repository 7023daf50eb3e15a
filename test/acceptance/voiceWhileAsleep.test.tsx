import { act } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

test.each(['02:00', '10:00', '18:00', '23:50'])(
  'the voice shortcut replies that the baby is already asleep and creates nothing, at %s',
  async (now) => {
    const { services, getLog } = await renderApp({ now });
    await pressButton(/^Start (nap|night)$/);

    const reply = await act(() => services.voice.speakCommand('nap', services.clock.getNow()));

    expect(reply).toBe('Mila is already asleep.');
    expect(getLog().sessions).toMatchObject([{ source: 'tap', end: null }]);
  },
);
