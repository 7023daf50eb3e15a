import { type ReactElement, useState } from 'react';

import { Notice } from '@/app/components/Notice';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { TextField } from '@/app/components/ui/TextField';
import { UnsavedChangesGuard } from '@/app/components/UnsavedChangesGuard';
import { MAX_HANDOFF_NOTE_LENGTH } from '@/app/domain/settings';
import { countCodePoints } from '@/app/domain/validation/common';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useSave } from '@/app/hooks/useSave';
import { formatCount } from '@/app/text/formatQuantity';
import { formatShortName } from '@/app/text/formatShortName';

function describeExcess(excessCount: number): string {
  return `That’s ${formatCount(excessCount, 'character')} over the limit of ${MAX_HANDOFF_NOTE_LENGTH}.`;
}

export function HandoffNoteScreen(): ReactElement {
  const { baby } = useFormLog();
  const actions = useActions();
  const save = useSave();
  const savedNote = useAppState((state) => state.settings.handoffNotes[baby.id] ?? '');
  const [text, setText] = useState(savedNote);
  const [isSaved, setSaved] = useState(false);
  const note = text.trim();
  const length = countCodePoints(note);
  // The input has no `maxLength`, which would cut pasted text without saying so.
  const excessCount = length - MAX_HANDOFF_NOTE_LENGTH;

  const saveNote = (): Promise<void> =>
    save(async () => {
      await actions.setHandoffNote(baby.id, note);
      setSaved(true);
    });

  return (
    <StackScreen
      title="Handoff note"
      footer={<Button label="Save" isDisabled={excessCount > 0} onPress={saveNote} />}
    >
      <TextField
        multiline
        label={`Note for ${formatShortName(baby.name)}`}
        placeholder="Where the sleep sack is, what’s in the fridge, when you’ll be back…"
        textAlignVertical="top"
        value={text}
        onChangeText={setText}
        hint={`${length} of ${MAX_HANDOFF_NOTE_LENGTH} characters`}
        error={excessCount > 0 ? describeExcess(excessCount) : undefined}
        className="h-44 font-body"
      />
      <Notice
        icon="phone-portrait-outline"
        title="This note stays on this phone"
        message="It shows on Handoff for whoever takes over. It isn’t synced to a partner’s phone."
      />
      <UnsavedChangesGuard hasChanges={note !== savedNote} isSaved={isSaved} />
    </StackScreen>
  );
}
