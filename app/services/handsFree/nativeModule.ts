import { requireNativeModule } from 'expo';

interface SharedFunctions {
  addListener(eventName: 'onVoiceCommand', listener: () => void): { remove(): void };
  /** Resolves to a JSON array of `VoiceCommand`. */
  getVoiceCommands(): Promise<string>;
  completeVoiceCommand(commandId: string, reply: string): Promise<void>;
}

interface IosFunctions {
  writeWidgetSnapshot(snapshotJson: string): Promise<void>;
  setLiveActivities(contentsJson: string): Promise<void>;
}

interface AndroidFunctions {
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): void;
  grantWidgetImagesToLaunchers(): void;
  /** Replaces the previous request. */
  scheduleWidgetUpdate(at: number): void;
}

/** The local Expo module in modules/hands-free. */
export const nativeModule = requireNativeModule<SharedFunctions & IosFunctions & AndroidFunctions>(
  'HandsFree',
);
