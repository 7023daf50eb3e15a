import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { createWidgetSnapshot } from '@/app/widgets/createWidgetSnapshot';
import { BABY_ID, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildAppState } from '@/test/handsFree/builders';
import { buildShare } from '@/test/testStore';

import { nativeModule } from '../nativeModule';
import { phoneWidget } from '../widget';

jest.mock('../nativeModule');
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

const SNAPSHOT = createWidgetSnapshot(
  buildAppState(buildBabyLog({ sessions: [buildSleepSession('09:00', '10:00')] }), buildShare()),
  { now: parseTime('11:30'), clockFormat: '24h' },
);

async function writeSnapshotOn(platform) {
  const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  await phoneWidget.writeSnapshot(SNAPSHOT);
  replacedProperty.restore();
}

/** The tree that the library sends to Android. */
async function drawAndroidWidget(width, colorScheme) {
  await writeSnapshotOn('android');
  const [{ renderWidget }] = requestWidgetUpdate.mock.lastCall;
  return buildWidgetTree(renderWidget({ width })[colorScheme]);
}

const getTexts = ({ props, children }) => (props.text ? [props.text] : children.flatMap(getTexts));

test('hands the snapshot to the iOS widget as JSON', async () => {
  await writeSnapshotOn('ios');
  expect(JSON.parse(nativeModule.writeWidgetSnapshot.mock.lastCall[0])).toEqual(SNAPSHOT);
});

test.each([150, 330])('draws the current entry on an Android widget %i dp wide', async (width) => {
  expect(getTexts(await drawAndroidWidget(width, 'dark'))).toEqual([
    'Mila',
    'Awake since 10:00',
    'NAP WINDOW',
    '11:15 – 12:00',
    'Open until 12:00',
    'Not synced yet',
  ]);
});

test.each([
  ['light', '#D6E6F7'],
  ['dark', '#061427'],
])('draws the %s sky on Android', async (colorScheme, expectedColor) => {
  const { props } = await drawAndroidWidget(150, colorScheme);
  expect(props.backgroundGradient.from).toBe(expectedColor);
});

test("opens the baby's Home when the Android widget is tapped", async () => {
  expect((await drawAndroidWidget(150, 'dark')).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: `napling://home/${BABY_ID}` },
  });
});

test("lets Android's launchers read the widget's picture", async () => {
  nativeModule.grantWidgetImagesToLaunchers.mockClear();
  await writeSnapshotOn('android');
  expect(nativeModule.grantWidgetImagesToLaunchers).toHaveBeenCalledTimes(1);
});

test('asks Android for a redraw when the window closes', async () => {
  await writeSnapshotOn('android');
  expect(nativeModule.scheduleWidgetUpdate).toHaveBeenLastCalledWith(parseTime('12:00'));
});
