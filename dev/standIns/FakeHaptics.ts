import type { Haptics } from '@/app/services/haptics';

export class FakeHaptics implements Haptics {
  impactCount = 0;

  async playLightImpact(): Promise<void> {
    this.impactCount += 1;
  }
}
