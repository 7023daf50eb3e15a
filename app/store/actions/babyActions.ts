import type { Baby } from '@/app/domain/records';
import type { Result } from '@/app/domain/result';
import {
  type BabyProfile,
  type BabyProfileErrors,
  validateBabyProfile,
} from '@/app/domain/validation/validateBabyProfile';
import { createPendingEntry } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { createFirstVersion, createNextVersion } from './recordVersions';
import { selectBaby, setHandoffNote, updateSettings } from './settingsActions';

type BabyPatch = Partial<BabyProfile & Pick<Baby, 'useAdjustedAge' | 'recommendationModel'>>;

function normalizeBaby(baby: Baby): Baby {
  const gestationalWeeks = baby.premature ? baby.gestationalWeeks : null;
  return { ...baby, name: baby.name.trim(), gestationalWeeks };
}

/** Selects the new baby. It takes over a history whose own profile was quarantined. */
export async function addBaby(
  context: ActionContext,
  profile: BabyProfile,
): Promise<Result<Baby, BabyProfileErrors>> {
  const { database, now } = context;
  const error = validateBabyProfile(profile, { now });
  if (error) return { ok: false, error };

  const version = createFirstVersion(now);
  const baby = normalizeBaby({
    useAdjustedAge: true,
    recommendationModel: 'standard',
    ...profile,
    ...version,
    id: database.findOrphanedBaby()?.babyId ?? version.id,
    createdAt: now,
  });
  // The profile is written last, so that a repeat after a failed write adds no second baby.
  await selectBaby(context, baby.id);
  await database.getOrCreateBaby(baby.id).profile.save(createPendingEntry(baby));
  return { ok: true, value: baby };
}

export async function updateBaby(
  { database, now, readLog }: ActionContext,
  babyId: string,
  patch: BabyPatch,
): Promise<Result<Baby, BabyProfileErrors>> {
  const previous = readLog(babyId).baby;
  const baby = normalizeBaby(createNextVersion<Baby>(previous, patch, now));
  const error = validateBabyProfile(baby, { now, previous });
  if (error) return { ok: false, error };

  await database.getBaby(babyId).profile.save(createPendingEntry(baby));
  return { ok: true, value: baby };
}

/** Removes the baby from this phone only: no tombstones are written. */
export async function removeBaby(context: ActionContext, babyId: string): Promise<void> {
  const { database } = context;
  await setHandoffNote(context, babyId, '');
  await database.removeBaby(babyId);
  // The baby's quarantined values are gone too. A count left too high would hide the next one.
  const quarantinedCount = database.countQuarantined();
  if (database.settings.value.acknowledgedQuarantineCount > quarantinedCount) {
    await updateSettings(context, { acknowledgedQuarantineCount: quarantinedCount });
  }
}
