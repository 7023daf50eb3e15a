import { ApiError } from '@/app/api/ApiError';
import type { TokenSource } from '@/app/api/HttpClient';
import type { TokenStore } from '@/app/services/network/tokenStore';

import type { SyncActivityStore } from './syncActivity';

/** The bearer token in the secure store. Keeps `isTokenMissing` up to date. */
export class SessionToken implements TokenSource {
  constructor(
    private readonly tokenStore: TokenStore,
    private readonly activity: SyncActivityStore,
  ) {}

  async requireToken(): Promise<string> {
    const token = await this.tokenStore.getToken();
    this.activity.setState({ isTokenMissing: token === null });
    if (token === null) throw new ApiError('unauthorized', 'no token is stored');
    return token;
  }

  async saveToken(token: string): Promise<void> {
    await this.tokenStore.setToken(token);
    // Failures under the previous token say nothing about this one.
    this.activity.setState({ isTokenMissing: false, babies: {} });
  }

  async deleteToken(): Promise<void> {
    await this.tokenStore.deleteToken();
    this.activity.setState({ isTokenMissing: true });
  }

  async invalidateToken(token: string): Promise<void> {
    // A late refusal of an earlier token must not end the current session.
    if (token === (await this.tokenStore.getToken())) await this.deleteToken();
  }
}
