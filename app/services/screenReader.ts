import { AccessibilityInfo, type HostInstance } from 'react-native';

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announce(message: string): void;
  focusView(view: HostInstance): void;
}

export const phoneScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // VoiceOver repeats a button's label after a tap, which cuts off a message that is not queued.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
