import type { TextSharing } from '@/app/services/textSharing';

export class FakeTextSharing implements TextSharing {
  readonly sharedMessages: string[] = [];

  async shareText(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }
}
