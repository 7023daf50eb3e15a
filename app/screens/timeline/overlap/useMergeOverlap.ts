import type { SessionOverlap } from '@/app/domain/timeline/overlaps';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import { useUndoToast } from '@/app/hooks/useUndoToast';

/** Merges the two sessions of an overlap, calls `onMerged` and offers Undo. */
export function useMergeOverlap(onMerged: () => void): (overlap: SessionOverlap) => Promise<void> {
  const actions = useActions();
  const save = useSave();
  const showUndoToast = useUndoToast();

  const restoreBoth = async ({ earlier, later }: SessionOverlap, keptId: string): Promise<void> => {
    const [kept, deleted] = earlier.id === keptId ? [earlier, later] : [later, earlier];
    // The deleted session returns first, so that a failure in between loses no sleep.
    await actions.restoreSession(deleted);
    await actions.updateSession(kept, { end: kept.end, ease: kept.ease, mood: kept.mood });
  };

  return (overlap) =>
    save(async () => {
      const result = await actions.mergeSessions(overlap.earlier, overlap.later);
      if (!result.ok) return;
      onMerged();
      showUndoToast('Merged into one sleep', () => restoreBoth(overlap, result.value.id));
    });
}
