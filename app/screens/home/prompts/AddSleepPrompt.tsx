import type { ReactElement } from 'react';

import { useAppNavigation } from '@/app/screens/routes';

import { PromptRow } from './PromptRow';

export function AddSleepPrompt({ label }: { label: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PromptRow
      icon="add-circle-outline"
      label={label}
      onPress={() => navigation.navigate('EditSession', {})}
    />
  );
}
