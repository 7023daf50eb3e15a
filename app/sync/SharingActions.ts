import type { ApiClient } from '@/app/api/ApiClient';
import { ApiError, getApiErrorCode } from '@/app/api/ApiError';
import type { JoinResponse, SharedBaby } from '@/app/api/schemas';

import { getLiveShare, getLogsToUpload } from './syncSelectors';
import type { SyncStore } from './SyncStore';

/** Chooses which babies sync. The sync loop follows the store and does the transfers. */
export class SharingActions {
  constructor(
    private readonly store: SyncStore,
    private readonly api: ApiClient,
  ) {}

  /** Works offline. The caller first tells the user which babies `getLogsToUpload` returns. */
  async turnOnSync(): Promise<void> {
    for (const { baby } of getLogsToUpload(this.store.getState())) await this.uploadBaby(baby.id);
    await this.store.updateSettings({ storageMode: 'sync' });
  }

  /**
   * Turns sync on after a sign-in and downloads the account's babies, to which it resolves. This
   * phone's own are uploaded only if sync was off and the account has no baby that the phone lacks,
   * which could be the same child.
   */
  async connectAccount(): Promise<SharedBaby[]> {
    const { logs, settings } = this.store.getState();
    const sharedBabies = await this.api.listBabies();
    for (const sharedBaby of sharedBabies) await this.saveShare(sharedBaby);
    const hasEveryBaby = sharedBabies.every(({ babyId }) =>
      logs.some(({ baby }) => baby.id === babyId),
    );
    if (settings.storageMode === 'local' && hasEveryBaby) await this.turnOnSync();
    else await this.store.updateSettings({ storageMode: 'sync' });
    return sharedBabies;
  }

  /** A baby whose share is gone or is another account's is uploaded under a new id. */
  async uploadBaby(babyId: string): Promise<void> {
    await this.store.shareBaby(babyId, this.requireUserId());
  }

  /** Turns sync on without uploading this phone's own babies. Resolves to the joined baby's id. */
  async joinBaby(code: string): Promise<string> {
    const share = await this.api.joinBaby({ code });
    await this.saveShare(share);
    await this.store.updateSettings({ storageMode: 'sync', selectedBabyId: share.babyId });
    return share.babyId;
  }

  /** Stores a share that the server reported, which makes the loop download its baby. */
  saveShare({ babyId, role, joinedAt }: JoinResponse): Promise<void> {
    return this.store.saveMembership({ babyId, role, joinedAt, userId: this.requireUserId() });
  }

  /** Stores changed roles. Resolves to the account's babies that this phone does not sync. */
  async refreshShares(): Promise<SharedBaby[]> {
    const missingBabies: SharedBaby[] = [];
    for (const sharedBaby of await this.api.listBabies()) {
      const share = getLiveShare(this.store.getState(), sharedBaby.babyId);
      if (!share) missingBabies.push(sharedBaby);
      else if (share.role !== sharedBaby.role) await this.saveShare(sharedBaby);
    }
    return missingBabies;
  }

  leaveBaby(babyId: string): Promise<void> {
    return this.endShare(babyId, this.api.removeMember(babyId, this.requireUserId()));
  }

  eraseServerCopy(babyId: string): Promise<void> {
    return this.endShare(babyId, this.api.eraseBaby(babyId));
  }

  private async endShare(babyId: string, request: Promise<void>): Promise<void> {
    await request.catch((error: unknown) => {
      // An earlier attempt whose response was lost has already ended the share.
      if (getApiErrorCode(error) !== 'notMember') throw error;
    });
    await this.store.keepBabyLocal(babyId);
  }

  private requireUserId(): string {
    const { account } = this.store.getState();
    if (!account) throw new ApiError('unauthorized', 'state.account is null');
    return account.userId;
  }
}
