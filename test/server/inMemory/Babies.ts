import type { ApiTypes } from '@/app/api/schemas';
import type { Account } from '@/app/domain/sharing';
import type { Clock } from '@/app/services/clock';
import { createRandom } from '@/dev/demo/random';

import { RouteError } from './RouteError';
import { ServerBaby } from './ServerBaby';

const MAX_OWNED_BABIES = 10;
const MAX_REQUEST_RECORDS = 1000;
const JOIN_CODE_LENGTH = 8;

export class Babies {
  private readonly babies: ServerBaby[] = [];
  private readonly random = createRandom(1);

  constructor(private readonly clock: Clock) {}

  findBaby(babyId: string): ServerBaby | undefined {
    return this.babies.find(({ id }) => id === babyId);
  }

  getBabiesOf(userId: string): ServerBaby[] {
    return this.babies.filter((baby) => baby.findMember(userId));
  }

  getBabyOf(userId: string, babyId: string): ServerBaby {
    const baby = this.findBaby(babyId);
    if (!baby?.findMember(userId)) throw new RouteError('notMember');
    return baby;
  }

  listSharedBabies(userId: string): ApiTypes['SharedBaby'][] {
    return this.getBabiesOf(userId).flatMap((serverBaby) => {
      const { baby } = serverBaby.recordLog.getRecords();
      return baby ? { ...serverBaby.getShare(userId), baby } : [];
    });
  }

  exchangeChanges(account: Account, request: ApiTypes['SyncRequest']): ApiTypes['SyncResponse'] {
    const { babyId, cursor, baby, sessions, feeds } = request;
    if (sessions.length + feeds.length > MAX_REQUEST_RECORDS)
      throw new RouteError('payloadTooLarge');
    if (cursor === null && baby && !this.findBaby(babyId)) this.createBaby(account, babyId);
    return this.getBabyOf(account.userId, babyId).recordLog.exchangeChanges(request);
  }

  createInvite(userId: string, babyId: string): ApiTypes['Invite'] {
    const characters = Array.from({ length: JOIN_CODE_LENGTH }, () =>
      this.random.pickItem(['2', ...'3456789ABCDEFGHJKMNPQRSTUVWXYZ']),
    );
    return this.getBabyOf(userId, babyId).createInvite(userId, characters.join(''));
  }

  joinBaby(account: Account, codeText: string): ApiTypes['Share'] {
    const code = codeText.toUpperCase().replace(/[^A-Z0-9]/g, '');
    const baby = this.babies.find(
      ({ inviteCode, members }) => inviteCode === code && members.length > 0,
    );
    if (!baby) throw new RouteError('invalidJoinCode');
    if (!baby.findMember(account.userId)) {
      if (baby.isInviteUsed) throw new RouteError('invalidJoinCode');
      baby.addMember(account, 'partner');
      baby.isInviteUsed = true;
    }
    return baby.getShare(account.userId);
  }

  private createBaby(account: Account, babyId: string): void {
    const ownedBabies = this.babies.filter(
      (baby) => baby.findMember(account.userId)?.role === 'owner',
    );
    if (ownedBabies.length >= MAX_OWNED_BABIES) throw new RouteError('babyLimitReached');
    const baby = new ServerBaby(babyId, this.clock);
    baby.addMember(account, 'owner');
    this.babies.push(baby);
  }
}
