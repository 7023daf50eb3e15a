import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Text } from '@/app/components/ui/Text';

import { StepFrame } from './StepFrame';

interface ProgressStepProps {
  title: string;
  message: string;
  fraction: number;
  onCancel?(): void;
}

export function ProgressStep({
  title,
  message,
  fraction,
  onCancel,
}: ProgressStepProps): ReactElement {
  return (
    <StepFrame
      announcement={title}
      footer={onCancel && <Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <EmptyState title={title} message={message}>
        <ProgressBar label={title} fraction={fraction} />
        <Text aria-hidden variant="strong" tone="accentText" className="text-center">
          {Math.round(fraction * 100)}%
        </Text>
      </EmptyState>
    </StepFrame>
  );
}
