import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { describeRequestError } from '@/app/api/describeRequestError';
import { EmptyState } from '@/app/components/EmptyState';
import { ProgressState } from '@/app/components/ProgressState';
import { Button } from '@/app/components/ui/Button';
import type { BabyProfile } from '@/app/domain/validation/validateBabyProfile';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSync } from '@/app/hooks/useSync';
import { useAppNavigation } from '@/app/screens/routes';

import { EmptyAccountState } from './EmptyAccountState';
import { DownloadState } from '../parts/DownloadState';

function isSameBaby(first: BabyProfile, second: BabyProfile): boolean {
  const normalizeName = ({ name }: BabyProfile): string => name.trim().toLowerCase();
  return first.birthDate === second.birthDate && normalizeName(first) === normalizeName(second);
}

interface ConnectStepProps {
  /** Added unless the account already has this baby. */
  profile?: BabyProfile;
  secondaryAction?: ReactNode;
}

/** Turns sync on for the signed-in account. In onboarding, the first baby's arrival opens Home. */
export function ConnectStep({ profile, secondaryAction }: ConnectStepProps): ReactElement {
  const { goBack } = useAppNavigation();
  const { sharing } = useSync();
  const actions = useActions();
  const [isOnboarding] = useState(useAppState((state) => state.logs.length === 0));
  const {
    mutate: connectAccount,
    data: sharedBabies,
    error,
  } = useMutation({
    async mutationFn() {
      const babies = await sharing.connectAccount();
      if (profile && !babies.some(({ baby }) => isSameBaby(baby, profile)))
        await actions.addBaby(profile);
      return babies;
    },
  });
  const isFinished = sharedBabies !== undefined && !isOnboarding;

  useEffect(() => connectAccount(), [connectAccount]);
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished, goBack]);

  if (error) {
    return (
      <EmptyState title="Almost there" message={describeRequestError(error)}>
        <Button label="Try again" onPress={connectAccount} />
        {secondaryAction}
      </EmptyState>
    );
  }
  if (isOnboarding && sharedBabies?.[0]) return <DownloadState babyId={sharedBabies[0].babyId} />;
  if (isOnboarding && sharedBabies) return <EmptyAccountState />;
  return <ProgressState title="You’re signed in" message="Setting up sync takes a moment." />;
}
