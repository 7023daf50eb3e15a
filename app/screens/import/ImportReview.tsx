import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useShowToast } from '@/app/context/ToastContext';
import type { Baby } from '@/app/domain/records';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import type { ImportPreview } from '@/app/import/previewImport';
import { formatRecordCounts } from '@/app/text/formatRecords';

import { describeEmptyPreview } from './describePreview';
import { PreviewStep } from './PreviewStep';
import { ProblemStep } from './ProblemStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { SkippedRowsSection } from './SkippedRowsSection';

interface ImportReviewProps {
  preview: ImportPreview;
  baby: Baby;
  fileName: string;
  onChooseFile(): void;
  onRestart(): void;
}

/** Leads from a preview, through saving it, to the result. */
export function ImportReview({
  preview,
  baby,
  fileName,
  onChooseFile,
  onRestart,
}: ImportReviewProps): ReactElement {
  const actions = useActions();
  const save = useSave();
  const showToast = useShowToast();
  const [savedFraction, setSavedFraction] = useState(0);
  const saving = useMutation({
    onMutate: () => setSavedFraction(0),
    mutationFn: () => actions.importRecords(baby.id, preview, setSavedFraction),
  });
  // Leaving now would hide a failure, and the Undo of a success.
  usePreventRemove(saving.isPending, () => showToast({ message: 'Still importing. One moment.' }));

  function saveImport(): void {
    // `save` ignores a second tap, whose empty receipt would replace the one that Undo needs. The
    // preview shows a failure itself, so `save` must not see it.
    void save(() => saving.mutateAsync().catch(() => undefined));
  }

  if (preview.dateSpan === null) {
    const problem = describeEmptyPreview(preview.skippedRows, baby.name);
    return (
      <ProblemStep problem={problem} fileName={fileName} onChooseFile={onChooseFile}>
        <SkippedRowsSection preview={preview} />
      </ProblemStep>
    );
  }
  if (saving.isPending) {
    const message = formatRecordCounts(preview.sessions.length, preview.feeds.length);
    return <ProgressStep title="Importing" message={message} fraction={savedFraction} />;
  }
  if (saving.isSuccess) {
    return <ResultStep receipt={saving.data} babyName={baby.name} onUndone={onRestart} />;
  }
  return (
    <PreviewStep
      preview={preview}
      dateSpan={preview.dateSpan}
      baby={baby}
      hasSaveFailed={saving.isError}
      onImport={saveImport}
      onCancel={onRestart}
    />
  );
}
