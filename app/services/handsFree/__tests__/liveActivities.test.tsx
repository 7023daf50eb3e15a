import { Platform } from 'react-native';

import { phoneLiveActivities } from '../liveActivities';
import { nativeModule } from '../nativeModule';

jest.mock('../nativeModule');

test('sends the activities as JSON, on iOS only', async () => {
  await phoneLiveActivities.setRunning([{ babyId: 'baby-1' }]);
  expect(nativeModule.setLiveActivities.mock.calls).toEqual(
    Platform.select({ ios: [['[{"babyId":"baby-1"}]']], android: [] }),
  );
});
