import { nativeModule } from '../nativeModule';
import { phoneVoice } from '../voice';

jest.mock('../nativeModule');

test('reads the queue oldest first, with null for an absent babyId', async () => {
  nativeModule.getVoiceCommands.mockResolvedValue(
    '[{"id":"b","kind":"night","at":2000}, {"id":"a","kind":"nap","at":1000,"babyId":"baby-1"}]',
  );
  expect(await phoneVoice.getQueuedCommands()).toStrictEqual([
    { id: 'a', kind: 'nap', at: 1000, babyId: 'baby-1' },
    { id: 'b', kind: 'night', at: 2000, babyId: null },
  ]);
});

test('hands the reply to the native queue', async () => {
  await phoneVoice.completeCommand('a', 'Reply');
  expect(nativeModule.completeVoiceCommand).toHaveBeenCalledWith('a', 'Reply');
});

test('removes its native listener when unsubscribed', () => {
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });
  const unsubscribe = phoneVoice.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
