import type { Socket } from '@/app/services/network/transport';
import type { SocketClient } from '@/dev/standIns/network/fakeServer';

import type { Accounts } from './Accounts';
import type { Babies } from './Babies';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export class LiveSockets {
  private readonly tokensByClient = new Map<SocketClient, string>();

  constructor(
    private readonly accounts: Accounts,
    private readonly babies: Babies,
  ) {}

  acceptSocket(client: SocketClient): Socket {
    return {
      send: (text) => {
        const { token } = JSON.parse(text);
        this.tokensByClient.set(client, token);
        for (const babyId of this.getBabyIds(token)) client.onMessage(JSON.stringify({ babyId }));
        this.closeUnauthorizedSockets();
      },
      close: () => this.tokensByClient.delete(client),
    };
  }

  publishChange(babyId: string): void {
    for (const [client, token] of this.tokensByClient) {
      if (this.getBabyIds(token).includes(babyId)) client.onMessage(JSON.stringify({ babyId }));
    }
  }

  closeUnauthorizedSockets(): void {
    for (const [client, token] of this.tokensByClient) {
      if (this.accounts.findAccount(token)) continue;
      this.tokensByClient.delete(client);
      client.onClose(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  private getBabyIds(token: string): string[] {
    const account = this.accounts.findAccount(token);
    return account ? this.babies.getBabiesOf(account.userId).map(({ id }) => id) : [];
  }
}
