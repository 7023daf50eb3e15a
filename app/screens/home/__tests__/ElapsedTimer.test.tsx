import { fireEvent, screen } from '@testing-library/react-native';

import { buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

const getHostViews = () => screen.root.findAll((node) => typeof node.type === 'string');

test('a tick of the running timer renders no other view', async () => {
  const app = await renderApp({ now: '14:00', sessions: [buildSleepSession('13:15', null)] });
  fireEvent(screen.getByRole('button', { name: 'End sleep' }), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  // A view gets a new props object each time it is rendered.
  const propsBeforeTick = new Set(getHostViews().map((view) => view.props));

  app.services.clock.setNow(parseTime('14:00:01'));
  await screen.findByText('45:01');

  const renderedViews = getHostViews().filter((view) => !propsBeforeTick.has(view.props));
  expect(renderedViews.map((view) => view.props.children)).toEqual(['45:01']);
});
