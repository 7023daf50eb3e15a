import type { ClosedSession } from '@/app/domain/records';
import type { ImportAnswers } from '@/app/import/previewImport';
import { randomUUID } from 'node:crypto';

import { previewLogFile } from './previewLogFile';

/** The sessions that importing the file would store, ascending by `start`. */
export async function readLogFile(
  path: string,
  answers: ImportAnswers = {},
): Promise<ClosedSession[]> {
  const { sessions } = await previewLogFile(path, answers);
  const babyId = randomUUID();
  return sessions.map((session) => ({
    ...session,
    id: randomUUID(),
    babyId,
    source: 'manual',
    suggestedWindowStart: null,
    suggestedWindowEnd: null,
    updatedAt: session.end,
    deleted: false,
  }));
}
