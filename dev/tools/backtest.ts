import type { Baby } from '@/app/domain/records';
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import * as z from 'zod/mini';

import { IMPORT_OPTIONS, parseImportAnswers } from './importOptions';
import { readLogFile } from './readLogFile';
import { runBacktest } from './runBacktest';

const USAGE =
  'Usage: npm run -s backtest -- --birth-date YYYY-MM-DD FILE [--date-order day-first|month-first|year-first] [--child NAME]';

function createFullTermBaby(birthDate: string): Baby {
  if (!z.iso.date().safeParse(birthDate).success) {
    throw new Error(`--birth-date must be a date as YYYY-MM-DD, got ${birthDate}`);
  }
  return {
    id: randomUUID(),
    name: 'Backtest',
    birthDate,
    premature: false,
    gestationalWeeks: null,
    useAdjustedAge: true,
    recommendationModel: 'standard',
    createdAt: 0,
    updatedAt: 0,
    deleted: false,
  };
}

async function printBacktest(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...IMPORT_OPTIONS, 'birth-date': { type: 'string' } },
  });
  const [path] = positionals;
  const birthDate = values['birth-date'];
  if (birthDate === undefined || path === undefined || positionals.length > 1)
    throw new Error(USAGE);

  const baby = createFullTermBaby(birthDate);
  const sessions = await readLogFile(path, parseImportAnswers(values));
  console.log(JSON.stringify(runBacktest({ baby, sessions }), null, 2));
}

printBacktest().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
