import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/app/context/RuntimeContext';
import type { Baby } from '@/app/domain/records';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { describeImportError, type ProblemText } from '@/app/import/describeImport';
import { type ImportAnswers, previewImport, type PreviewResult } from '@/app/import/previewImport';
import { type ImportFile, readImportFile } from '@/app/import/readImportFile';
import type { PickedFile } from '@/app/services/filePicker';
import { getLog } from '@/app/store/selectors';

type PreviewState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'failed'; fileName: string | null; problem: ProblemText }
  | { status: 'read'; fileName: string; baby: Baby; result: PreviewResult };

/** One chosen file on its way to a preview. */
interface Attempt {
  pickedFile: PickedFile;
  /** Kept so that an answer does not parse the file again. */
  parsedFile?: ImportFile;
  answers: ImportAnswers;
}

interface ImportPreviewFlow {
  state: PreviewState;
  chooseFile(): void;
  answerQuestion(answer: ImportAnswers): void;
  restartImport(): void;
}

function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Leads from choosing a file, through its questions, to a preview. It writes nothing. */
export function useImportPreview(): ImportPreviewFlow {
  const { services, store } = useRuntime();
  const { baby } = useSelectedLog();
  const [state, setState] = useState<PreviewState>({ status: 'idle' });
  const currentAttempt = useRef<Attempt | null>(null);
  const isPicking = useRef(false);

  function cancelAttempt(): void {
    currentAttempt.current = null;
  }

  useEffect(() => cancelAttempt, []);

  async function runAttempt(attempt: Attempt): Promise<void> {
    currentAttempt.current = attempt;
    const fileName = attempt.pickedFile.name;
    const isCurrent = (): boolean => currentAttempt.current === attempt;

    async function showProgress(fraction: number): Promise<void> {
      if (!isCurrent()) throw new Error(`import of ${fileName} was cancelled`);
      setState({ status: 'reading', fileName, fraction });
      await waitForRender();
    }

    try {
      await showProgress(attempt.parsedFile ? 0.5 : 0);
      attempt.parsedFile ??= await readImportFile(attempt.pickedFile, (fraction) =>
        showProgress(fraction / 2),
      );
      await store.actions.waitForFullLoad();
      const result = await previewImport(attempt.parsedFile, {
        ...attempt.answers,
        now: services.clock.getNow(),
        log: getLog(store.getState(), baby.id) ?? undefined,
        onProgress: (fraction) => showProgress(0.5 + fraction / 2),
      });
      if (isCurrent()) setState({ status: 'read', fileName, baby, result });
    } catch (error) {
      if (isCurrent())
        setState({ status: 'failed', fileName, problem: describeImportError(error) });
    }
  }

  async function chooseFile(): Promise<void> {
    // The system's picker rejects a second call while it is open.
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const pickedFile = await services.filePicker.pickFile();
      if (pickedFile) void runAttempt({ pickedFile, answers: {} });
    } catch (error) {
      setState({ status: 'failed', fileName: null, problem: describeImportError(error) });
    } finally {
      isPicking.current = false;
    }
  }

  return {
    state,
    chooseFile,
    answerQuestion(answer) {
      const attempt = currentAttempt.current;
      if (attempt) void runAttempt({ ...attempt, answers: { ...attempt.answers, ...answer } });
    },
    restartImport() {
      cancelAttempt();
      setState({ status: 'idle' });
    },
  };
}
