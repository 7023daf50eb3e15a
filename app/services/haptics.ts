import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  playLightImpact(): Promise<void>;
}

export const phoneHaptics: Haptics = {
  playLightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
};
