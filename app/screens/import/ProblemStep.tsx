import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';
import type { ProblemText } from '@/app/import/describeImport';

import { FileLabel } from './FileLabel';
import { StepFrame } from './StepFrame';

interface ProblemStepProps {
  problem: ProblemText;
  fileName: string | null;
  onChooseFile(): void;
  children?: ReactNode;
}

/** For a file that is unusable or has nothing to add. */
export function ProblemStep({
  problem,
  fileName,
  onChooseFile,
  children,
}: ProblemStepProps): ReactElement {
  return (
    <StepFrame
      announcement={problem.title}
      footer={
        <Button icon="folder-open-outline" label="Choose another file" onPress={onChooseFile} />
      }
    >
      <EmptyState {...problem}>{fileName !== null && <FileLabel fileName={fileName} />}</EmptyState>
      {children}
    </StepFrame>
  );
}
