import type { TokenStore } from '@/app/services/network/tokenStore';

export class InMemoryTokenStore implements TokenStore {
  token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
