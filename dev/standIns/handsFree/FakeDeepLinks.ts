import type { DeepLinks } from '@/app/services/handsFree/deepLinks';

export class FakeDeepLinks implements DeepLinks {
  private listener: ((url: string) => void) | null = null;

  /** `launchUrl` is the link that starts the app. */
  constructor(private launchUrl: string | null = null) {}

  subscribe(listener: (url: string) => void): () => void {
    this.listener = listener;
    if (this.launchUrl !== null) void Promise.resolve(this.launchUrl).then(listener);
    this.launchUrl = null;
    return () => {
      this.listener = null;
    };
  }

  /** Opens `url` in the running app. */
  openUrl(url: string): void {
    this.listener?.(url);
  }
}
