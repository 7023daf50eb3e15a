import { randomUUID } from 'node:crypto';

import type { ApiTypes } from '@/app/api/schemas';
import type { Account } from '@/app/domain/sharing';

import { RouteError } from './RouteError';

const MAX_CODE_REQUESTS = 5;
const RATE_LIMIT_SECONDS = 3600;

const normalizeEmail = (email: string): string => email.trim().toLowerCase();

export class Accounts {
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();
  private readonly codesByEmail = new Map<string, string>();
  private readonly requestedEmails: string[] = [];

  requestCode(emailText: string): void {
    const email = normalizeEmail(emailText);
    if (!/^[^\s@]+@[^\s@]+$/.test(email)) throw new RouteError('invalidEmail');
    const requestCount = this.requestedEmails.filter((other) => other === email).length;
    if (requestCount >= MAX_CODE_REQUESTS) throw new RouteError('rateLimited', RATE_LIMIT_SECONDS);
    this.requestedEmails.push(email);
    this.codesByEmail.set(email, String(482_000 + this.requestedEmails.length));
  }

  getSignInCode(email: string): string {
    const code = this.codesByEmail.get(normalizeEmail(email));
    if (!code) throw new Error(`no sign-in code is waiting for ${email}`);
    return code;
  }

  verifyCode(request: ApiTypes['VerifyRequest']): ApiTypes['VerifyResponse'] {
    const email = normalizeEmail(request.email);
    if (this.codesByEmail.get(email) !== request.code) throw new RouteError('invalidSignInCode');
    this.codesByEmail.delete(email);
    const account = this.accountsByEmail.get(email) ?? { userId: randomUUID(), email };
    const token = randomUUID();
    this.accountsByEmail.set(email, account);
    this.accountsByToken.set(token, account);
    return { token, userId: account.userId };
  }

  findAccount(token: string): Account | undefined {
    return this.accountsByToken.get(token);
  }

  revokeToken(token: string): void {
    this.accountsByToken.delete(token);
  }

  revokeAllTokens(email: string): void {
    for (const [token, account] of this.accountsByToken) {
      if (account.email === email) this.revokeToken(token);
    }
  }

  deleteAccount(email: string): void {
    this.revokeAllTokens(email);
    this.accountsByEmail.delete(email);
  }
}
