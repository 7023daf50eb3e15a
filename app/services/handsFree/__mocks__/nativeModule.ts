import type { nativeModule as realModule } from '../nativeModule';

export const nativeModule: typeof realModule = {
  addListener: jest.fn(),
  getVoiceCommands: jest.fn(),
  completeVoiceCommand: jest.fn(),
  writeWidgetSnapshot: jest.fn(),
  setLiveActivities: jest.fn(),
  canScheduleExactAlarms: jest.fn(),
  openExactAlarmSettings: jest.fn(),
  grantWidgetImagesToLaunchers: jest.fn(),
  scheduleWidgetUpdate: jest.fn(),
};
