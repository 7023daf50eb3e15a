import type { ReactElement } from 'react';

import { useAppNavigation } from '@/app/screens/routes';

import { PromptRow } from './PromptRow';

export function SyncPrompt({ label }: { label: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PromptRow icon="cloud-outline" label={label} onPress={() => navigation.navigate('Storage')} />
  );
}
