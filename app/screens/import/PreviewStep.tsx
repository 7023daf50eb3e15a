import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/app/components/Notice';
import { Button } from '@/app/components/ui/Button';
import type { Baby } from '@/app/domain/records';
import type { DateSpan, ImportPreview } from '@/app/import/previewImport';
import { formatRecordCounts } from '@/app/text/formatRecords';

import { PreviewCard } from './PreviewCard';
import { SkippedRowsSection } from './SkippedRowsSection';
import { StepFrame } from './StepFrame';

interface PreviewStepProps {
  preview: ImportPreview;
  dateSpan: DateSpan;
  baby: Baby;
  hasSaveFailed: boolean;
  onImport(): void;
  onCancel(): void;
}

export function PreviewStep({
  preview,
  dateSpan,
  baby,
  hasSaveFailed,
  onImport,
  onCancel,
}: PreviewStepProps): ReactElement {
  const countText = formatRecordCounts(preview.sessions.length, preview.feeds.length);
  const footer = (
    <View className="flex-row gap-2.5">
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
      <Button
        label={hasSaveFailed ? 'Try again' : 'Import'}
        onPress={onImport}
        className="flex-1"
      />
    </View>
  );
  return (
    <StepFrame
      announcement={hasSaveFailed ? 'The import wasn’t saved' : `Found ${countText}`}
      footer={footer}
    >
      {hasSaveFailed && (
        <Notice
          icon="alert-circle-outline"
          title="The import wasn’t saved"
          message="Your phone may be low on space. Trying again adds nothing twice."
        />
      )}
      {dateSpan.first < baby.birthDate && (
        <Notice message={`This file starts before ${baby.name} was born.`} />
      )}
      <PreviewCard preview={preview} dateSpan={dateSpan} babyName={baby.name} />
      <SkippedRowsSection preview={preview} />
    </StepFrame>
  );
}
