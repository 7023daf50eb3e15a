import type { ApiClient } from '@/app/api/ApiClient';

import type { SessionToken } from './SessionToken';
import { getLiveShare, isSyncOn } from './syncSelectors';
import type { SyncStore } from './SyncStore';

/** Signing in and out. None of these changes a record on the phone. */
export class AccountActions {
  constructor(
    private readonly store: SyncStore,
    private readonly api: ApiClient,
    private readonly sessionToken: SessionToken,
  ) {}

  /** Leaves the storage mode as it is. */
  async signIn(email: string, code: string): Promise<void> {
    const { token, userId } = await this.api.verifyCode({ email, code });
    // In this order no interruption pairs one account's babies with another account's token.
    await this.sessionToken.deleteToken();
    await this.store.setAccount({ userId, email });
    await this.sessionToken.saveToken(token);
  }

  /** Works offline, and switches to device only. */
  async signOut(): Promise<void> {
    await this.discardToken();
    await this.store.updateSettings({ storageMode: 'local' });
    await this.store.setAccount(null);
  }

  async deleteAccount(): Promise<void> {
    await this.api.deleteAccount();
    await this.sessionToken.deleteToken();
    const state = this.store.getState();
    for (const babyId of Object.keys(state.shares)) {
      if (getLiveShare(state, babyId)) await this.store.markShareGone(babyId);
    }
    await this.signOut();
  }

  /** Deletes the token. While sync is on it also asks the server to revoke it, without waiting. */
  async discardToken(): Promise<void> {
    const token = await this.sessionToken.requireToken().catch(() => null);
    await this.sessionToken.deleteToken();
    if (token && isSyncOn(this.store.getState())) this.api.logOut(token).catch(() => undefined);
  }
}
