import type { ApiTypes } from '@/app/api/schemas';
import type { Account } from '@/app/domain/sharing';
import { type Clock, systemClock } from '@/app/services/clock';
import type { Socket } from '@/app/services/network/transport';
import type {
  FakeRequest,
  FakeResponse,
  FakeServer,
  SocketClient,
} from '@/dev/standIns/network/fakeServer';

import { Accounts } from './inMemory/Accounts';
import { Babies } from './inMemory/Babies';
import { LiveSockets } from './inMemory/LiveSockets';
import type { RecordLog } from './inMemory/RecordLog';
import { RouteError } from './inMemory/RouteError';

const UUID_PATTERN = /[0-9a-f-]{36}/g;

function parseBody<Name extends keyof ApiTypes>(request: FakeRequest): ApiTypes[Name] {
  return JSON.parse(String(request.body));
}

/** The sync server's routes, in memory. The contract tests run against both. Nothing expires here. */
export class InMemoryServer implements FakeServer {
  private readonly accounts = new Accounts();
  private readonly babies: Babies;
  private readonly sockets: LiveSockets;

  constructor(clock: Clock = systemClock) {
    this.babies = new Babies(clock);
    this.sockets = new LiveSockets(this.accounts, this.babies);
  }

  handleRequest(request: FakeRequest): FakeResponse {
    const route = `${request.method} ${request.path.replace(UUID_PATTERN, '{id}')}`;
    try {
      const body = this.runRoute(route, request);
      this.sockets.closeUnauthorizedSockets();
      if (body === undefined) return { status: 204 };
      return {
        status: route === 'POST /babies/{id}/reports' ? 201 : 200,
        body: JSON.stringify(body),
      };
    } catch (error) {
      if (error instanceof RouteError) return error.response;
      throw error;
    }
  }

  acceptSocket(client: SocketClient): Socket {
    return this.sockets.acceptSocket(client);
  }

  getSignInCode(email: string): string {
    return this.accounts.getSignInCode(email);
  }

  getRecordLog(babyId: string): RecordLog {
    const baby = this.babies.findBaby(babyId);
    if (!baby) throw new Error(`the server has no baby with babyId ${babyId}`);
    return baby.recordLog;
  }

  expireTokens(email: string): void {
    this.accounts.revokeAllTokens(email);
    this.sockets.closeUnauthorizedSockets();
  }

  private runRoute(route: string, request: FakeRequest): unknown {
    const { accounts, babies } = this;
    if (route === 'POST /auth/code')
      return accounts.requestCode(parseBody<'CodeRequest'>(request).email);
    if (route === 'POST /auth/verify')
      return accounts.verifyCode(parseBody<'VerifyRequest'>(request));

    const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const account = accounts.findAccount(token);
    if (!account) throw new RouteError('unauthorized');
    const { userId } = account;
    const [babyId = '', itemId = ''] = request.path.match(UUID_PATTERN) ?? [];

    switch (route) {
      case 'POST /auth/logout':
        return accounts.revokeToken(token);
      case 'DELETE /account':
        babies.getBabiesOf(userId).forEach((baby) => baby.removeAccount(userId));
        return accounts.deleteAccount(account.email);
      case 'GET /babies':
        return babies.listSharedBabies(userId);
      case 'POST /sync':
        return this.exchangeChanges(account, parseBody<'SyncRequest'>(request));
      case 'POST /join':
        return babies.joinBaby(account, parseBody<'JoinRequest'>(request).code);
      case 'POST /babies/{id}/invite':
        return babies.createInvite(userId, babyId);
      case 'DELETE /babies/{id}':
        return babies.getBabyOf(userId, babyId).eraseBaby(userId);
      case 'GET /babies/{id}/members':
        return babies.getBabyOf(userId, babyId).members;
      case 'DELETE /babies/{id}/members/{id}':
        return babies.getBabyOf(userId, babyId).removeMember(userId, itemId);
      case 'POST /babies/{id}/reports':
        return babies.getBabyOf(userId, babyId).addReport(request);
      case 'GET /babies/{id}/reports':
        return babies.getBabyOf(userId, babyId).reports;
      case 'DELETE /babies/{id}/reports/{id}':
        return babies.getBabyOf(userId, babyId).revokeReport(itemId);
      default:
        throw new RouteError('notFound');
    }
  }

  private exchangeChanges(
    account: Account,
    request: ApiTypes['SyncRequest'],
  ): ApiTypes['SyncResponse'] {
    const previousRevision = this.babies.findBaby(request.babyId)?.recordLog.revision;
    const response = this.babies.exchangeChanges(account, request);
    if (this.getRecordLog(request.babyId).revision !== previousRevision) {
      this.sockets.publishChange(request.babyId);
    }
    return response;
  }
}
