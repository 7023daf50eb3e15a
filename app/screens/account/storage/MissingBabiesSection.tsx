import type { ReactElement } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { useSave } from '@/app/hooks/useSave';
import { useSync } from '@/app/hooks/useSync';

import { useRefreshedShares } from '../parts/useAccountQueries';

/** The account's babies that were added on another phone, or removed from this one. */
export function MissingBabiesSection(): ReactElement | null {
  const { sharing } = useSync();
  const save = useSave();
  const missingBabies = useRefreshedShares();
  if (missingBabies.length === 0) return null;

  return (
    <ListSection title="Also in your account">
      {missingBabies.map((sharedBaby) => (
        <LinkRow
          key={sharedBaby.babyId}
          icon="cloud-download"
          label={sharedBaby.baby.name}
          value="Download"
          onPress={() => save(() => sharing.saveShare(sharedBaby))}
        />
      ))}
    </ListSection>
  );
}
