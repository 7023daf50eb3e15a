import { v4 as createUuid } from 'uuid';

import type { Account, Membership, Share } from '@/app/domain/sharing';
import type { BabyStorage } from '@/app/storage/BabyStorage';
import { createPendingEntry, getAllRecords } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { restartPush } from './pushActions';
import { removeBaby } from '../actions/babyActions';
import { putNewerRecords } from '../actions/recordVersions';
import { selectBaby, setHandoffNote } from '../actions/settingsActions';

export function setAccount({ database }: ActionContext, account: Account | null): Promise<void> {
  return database.account.save(account);
}

function isLiveShareOf(share: Share | null, userId: string): boolean {
  return share?.userId === userId && !share.isGone;
}

export function saveMembership({ database }: ActionContext, membership: Membership): Promise<void> {
  const baby = database.getOrCreateBaby(membership.babyId);
  return isLiveShareOf(baby.share.value, membership.userId)
    ? baby.updateShare(membership)
    : baby.share.save({ ...membership, cursor: null, lastSyncedAt: null, isGone: false });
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

/** The original is removed last, so an interruption can leave two copies but never none. */
async function assignNewBabyId(context: ActionContext, babyId: string): Promise<string> {
  const { database, readLog } = context;
  const baby = { ...readLog(babyId).baby, id: createUuid() };
  const target = database.getOrCreateBaby(baby.id);
  await copyHistory(database.getBaby(babyId), target);
  await target.profile.save(createPendingEntry(baby));
  await replaceBaby(context, babyId, baby.id);
  return baby.id;
}

export async function shareBaby(
  context: ActionContext,
  localBabyId: string,
  userId: string,
): Promise<string> {
  const share = context.database.getBaby(localBabyId).share.value;
  if (isLiveShareOf(share, userId)) return localBabyId;

  // The server keeps a baby id reserved once it has been used.
  const babyId = share ? await assignNewBabyId(context, localBabyId) : localBabyId;
  await restartPush(context, babyId);
  await saveMembership(context, { babyId, userId, role: 'owner', joinedAt: context.now });
  return babyId;
}
