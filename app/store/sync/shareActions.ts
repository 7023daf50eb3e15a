import { v4 as createUuid } from 'uuid';

import type { Account, Membership } from '@/app/domain/sharing';
import type { BabyStorage } from '@/app/storage/BabyStorage';
import { getAllRecords } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { restartPush } from './pushActions';
import { removeBaby } from '../actions/babyActions';
import { putNewerRecords } from '../actions/recordVersions';
import { selectBaby, setHandoffNote } from '../actions/settingsActions';

export function setAccount({ database }: ActionContext, account: Account | null): Promise<void> {
  return database.account.save(account);
}

export function saveMembership({ database }: ActionContext, membership: Membership): Promise<void> {
  const { share } = database.getOrCreateBaby(membership.babyId);
  // Only a former cursor lets the server say that it has cleared tombstones or lost records since.
  const { cursor = null, lastSyncedAt = null } = share.value ?? {};
  return share.save({ ...membership, cursor, lastSyncedAt, isGone: false });
}

export async function markShareGone({ database }: ActionContext, babyId: string): Promise<void> {
  await database.findBaby(babyId)?.updateShare({ isGone: true });
}

export async function keepBabyLocal({ database }: ActionContext, babyId: string): Promise<void> {
  await database.findBaby(babyId)?.updateShare({ isGone: true, isKeptLocal: true });
}

async function copyHistory(source: BabyStorage, target: BabyStorage): Promise<void> {
  const { babyId } = target;
  const sessions = getAllRecords(source.sessions).map((session) => ({ ...session, babyId }));
  const feeds = getAllRecords(source.feeds).map((feed) => ({ ...feed, babyId }));
  await putNewerRecords(target.sessions, sessions);
  await putNewerRecords(target.feeds, feeds);
}

/** Passes the selection and the note from one baby to another, then removes the first. */
async function replaceBaby(
  context: ActionContext,
  sourceBabyId: string,
  targetBabyId: string,
): Promise<void> {
  const { selectedBabyId, handoffNotes } = context.database.settings.value;
  const note = handoffNotes[targetBabyId] ?? handoffNotes[sourceBabyId];
  if (note) await setHandoffNote(context, targetBabyId, note);
  if (selectedBabyId === sourceBabyId) await selectBaby(context, targetBabyId);
  await removeBaby(context, sourceBabyId);
}

export async function moveEntries(
  context: ActionContext,
  sourceBabyId: string,
  targetBabyId: string,
): Promise<void> {
  if (sourceBabyId === targetBabyId) {
    throw new Error(`sourceBabyId and targetBabyId must differ, got ${sourceBabyId} for both`);
  }
  await copyHistory(context.database.getBaby(sourceBabyId), context.database.getBaby(targetBabyId));
  await replaceBaby(context, sourceBabyId, targetBabyId);
}

/** Resolves to the new id. It is stored first, so a repeat completes the same copy. */
async function copyToNewBabyId(context: ActionContext, babyId: string): Promise<string> {
  const { database, readLog } = context;
  const source = database.getBaby(babyId);
  const newBabyId = source.share.value?.newBabyId ?? createUuid();
  await source.updateShare({ newBabyId });
  const target = database.getOrCreateBaby(newBabyId);
  await copyHistory(source, target);
  await putNewerRecords(target.profile, [{ ...readLog(babyId).baby, id: newBabyId }]);
  return newBabyId;
}

export async function shareBaby(
  context: ActionContext,
  localBabyId: string,
  userId: string,
): Promise<string> {
  const share = context.database.getBaby(localBabyId).share.value;
  if (share?.userId === userId && !share.isGone) return localBabyId;

  // The server keeps a baby id reserved once it has been used.
  const babyId = share ? await copyToNewBabyId(context, localBabyId) : localBabyId;
  await restartPush(context, babyId);
  await saveMembership(context, { babyId, userId, role: 'owner', joinedAt: context.now });
  // The original is removed last, so an interruption can leave two copies but never none.
  if (share) await replaceBaby(context, localBabyId, babyId);
  return babyId;
}
