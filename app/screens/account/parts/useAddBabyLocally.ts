import type { BabyProfile } from '@/app/domain/validation/validateBabyProfile';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

/** Finishes onboarding in device-only mode, even if an earlier sign-in had turned sync on. */
export function useAddBabyLocally(): (profile: BabyProfile) => Promise<void> {
  const actions = useActions();
  const save = useSave();
  return (profile) =>
    save(async () => {
      await actions.updateSettings({ storageMode: 'local' });
      await actions.addBaby(profile);
    });
}
