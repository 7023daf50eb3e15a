import { type ReactElement, useState } from 'react';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

import { PromptRow } from './PromptRow';

const TITLE = 'Some data couldn’t be read';

export function QuarantinePrompt(): ReactElement {
  const quarantinedCount = useAppState((state) => state.quarantinedCount);
  const actions = useActions();
  const save = useSave();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <PromptRow
        icon="information-circle-outline"
        label={TITLE}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setSheetOpen(false)}>
          <Text tone="muted">
            The damaged part has been set aside, and everything else is here. With sync on, its
            entries come back by themselves. Restoring a backup brings them back too.
          </Text>
          <Button
            label="OK"
            onPress={() =>
              save(() => actions.updateSettings({ acknowledgedQuarantineCount: quarantinedCount }))
            }
          />
        </Sheet>
      )}
    </>
  );
}
