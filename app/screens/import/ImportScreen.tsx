import type { ReactElement } from 'react';

import { ImportReview } from './ImportReview';
import { IntroStep } from './IntroStep';
import { ProblemStep } from './ProblemStep';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { useImportPreview } from './useImportPreview';

export function ImportScreen(): ReactElement {
  const { state, chooseFile, answerQuestion, restartImport } = useImportPreview();

  if (state.status === 'idle') return <IntroStep onChooseFile={chooseFile} />;
  if (state.status === 'failed') return <ProblemStep {...state} onChooseFile={chooseFile} />;
  if (state.status === 'reading') {
    return (
      <ProgressStep
        title="Reading the file"
        message={state.fileName}
        fraction={state.fraction}
        onCancel={restartImport}
      />
    );
  }

  const { result, baby, fileName } = state;
  if (result.type !== 'preview') {
    return (
      <QuestionStep
        question={result}
        babyName={baby.name}
        onAnswer={answerQuestion}
        onCancel={restartImport}
      />
    );
  }
  return (
    <ImportReview
      preview={result}
      baby={baby}
      fileName={fileName}
      onChooseFile={chooseFile}
      onRestart={restartImport}
    />
  );
}
