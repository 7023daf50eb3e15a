import { ApiError } from '@/app/api/ApiError';
import type { TokenSource } from '@/app/api/HttpClient';
import type { TokenStore } from '@/app/services/network/tokenStore';

import type { SyncActivityStore } from './syncActivity';

/** The bearer token, read from the secure store once. Keeps `isTokenMissing` up to date. */
export class SessionToken implements TokenSource {
  /** Undefined until it is first read or written. */
  private cachedToken: string | null | undefined;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly activity: SyncActivityStore,
  ) {}

  async requireToken(): Promise<string> {
    if (this.cachedToken === undefined) {
      const storedToken = await this.tokenStore.getToken();
      // A sign-in or sign-out during the read is newer than its result.
      if (this.cachedToken === undefined) this.cacheToken(storedToken);
    }
    if (!this.cachedToken) throw new ApiError('unauthorized', 'no token is stored');
    return this.cachedToken;
  }

  async saveToken(token: string): Promise<void> {
    await this.tokenStore.setToken(token);
    // Failures under the previous token say nothing about this one.
    this.activity.setState({ babies: {} });
    this.cacheToken(token);
  }

  async deleteToken(): Promise<void> {
    await this.tokenStore.deleteToken();
    this.cacheToken(null);
  }

  async invalidateToken(token: string): Promise<void> {
    // A late refusal of an earlier token must not end the current session.
    if (token === this.cachedToken) await this.deleteToken();
  }

  private cacheToken(token: string | null): void {
    this.cachedToken = token;
    this.activity.setState({ isTokenMissing: token === null });
  }
}
