import { getOpenSessionOverlap } from '@/app/store/selectors';
import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { TWIN_ID, TWINS } from '@/test/handsFree/builders';
import { createDevice, launchHeadlessApp } from '@/test/handsFree/headlessApp';

/** At 15:00, on a phone where "start nap" was spoken at 13:05 while the app was not running. */
async function createDeviceWithCommand(seed, babyId = BABY_ID) {
  const device = await createDevice(seed, '15:00');
  device.voice.queue = [{ id: 'command', kind: 'nap', at: parseTime('13:05:00.400'), babyId }];
  return device;
}

const launchWithCommand = async (seed, babyId) =>
  launchHeadlessApp(await createDeviceWithCommand(seed, babyId));

const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation();

afterEach(() => jest.restoreAllMocks());

test('starts the nap at the time it was spoken', async () => {
  const app = await launchWithCommand();
  expect(app.getSessions()).toMatchObject([
    { start: parseTime('13:05'), end: null, source: 'voice' },
  ]);
  expect(app.voice.queue).toEqual([]);
});

test('never shows the baby as awake in the widget while the command waits', async () => {
  const device = await createDeviceWithCommand();
  const writeSnapshot = jest.spyOn(device.widget, 'writeSnapshot');
  await launchHeadlessApp(device);
  expect(writeSnapshot.mock.calls[0][0].entries[0].headline).toBe('Napping');
});

test('starts the nap of the baby that the reply named, not the selected one', async () => {
  const app = await launchWithCommand(
    { babies: TWINS, settings: { selectedBabyId: BABY_ID } },
    TWIN_ID,
  );
  expect(app.getSessions(TWIN_ID)).toHaveLength(1);
});

test('drops the command of a baby that was removed', async () => {
  const app = await launchWithCommand({}, TWIN_ID);
  expect([app.getSessions(), app.voice.queue]).toEqual([[], []]);
});

test.each([
  ['a closed session covers its time', '13:00', '14:00'],
  ['an open session covers its time', '13:00', null],
  ['the same sleep was started by a tap soon after', '13:20', null],
])('creates nothing when %s', async (_name, start, end) => {
  const session = buildSleepSession(start, end);
  const app = await launchWithCommand({ sessions: [session] });
  expect([app.getSessions(), app.voice.queue]).toEqual([[session], []]);
});

test("asks for the nap's end when a later session exists", async () => {
  const app = await launchWithCommand({ sessions: [buildSleepSession('14:20', '14:50')] });
  expect(getOpenSessionOverlap(app.runtime.store.getState(), BABY_ID)).toMatchObject({
    openSession: { start: parseTime('13:05'), source: 'voice' },
    otherSession: { start: parseTime('14:20') },
  });
});

test('applies the command once a later open session has ended', async () => {
  const app = await launchWithCommand({ sessions: [buildSleepSession('14:50', null)] });
  expect(app.getSessions()).toHaveLength(1);
  await app.tapEnd('15:30');
  expect(app.getSessions().map(({ source }) => source)).toEqual(['voice', 'tap']);
});

test('creates one nap when the app dies before the command leaves the queue', async () => {
  silenceWarnings();
  const device = await createDeviceWithCommand();
  const completeCommand = jest
    .spyOn(device.voice, 'completeCommand')
    .mockRejectedValue(new Error());
  (await launchHeadlessApp(device)).runtime.stop();
  completeCommand.mockRestore();

  const app = await launchHeadlessApp(device);
  expect([app.getSessions().length, app.voice.queue]).toEqual([1, []]);
});

test('keeps the command after a failed write, and applies it later', async () => {
  silenceWarnings();
  const device = await createDeviceWithCommand();
  device.keyValueStore.failWrites();
  const app = await launchHeadlessApp(device);
  expect(app.voice.queue).toHaveLength(1);

  device.keyValueStore.recover();
  await app.returnToForeground();
  expect(app.getSessions()).toMatchObject([{ start: parseTime('13:05') }]);
});

test('keeps the command while the storage is unreadable', async () => {
  const device = await createDeviceWithCommand();
  device.keyValueStore.failReads();
  await launchHeadlessApp(device);
  expect(device.voice.queue).toHaveLength(1);
});
