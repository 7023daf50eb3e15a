import { describeImportError, describeSkip } from '@/app/import/describeImport';
import type { DateOrderQuestion } from '@/app/import/detectDateOrder';
import { ImportError } from '@/app/import/ImportError';
import { type ImportAnswers, type ImportPreview, previewImport } from '@/app/import/previewImport';
import { type ImportFile, readImportFile } from '@/app/import/readImportFile';
import { readFile, stat } from 'node:fs/promises';

import { DATE_ORDER_ARGUMENTS } from './importOptions';

async function readImportPath(path: string): Promise<ImportFile> {
  const { size } = await stat(path);
  try {
    return await readImportFile({ sizeBytes: size, readText: () => readFile(path, 'utf8') });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const { title, message } = describeImportError(error);
    throw new Error(`${title}. ${message}`, { cause: error });
  }
}

function describeDateOrderQuestion({ dateText, options }: DateOrderQuestion): string {
  const choices = options.map(
    ({ dateOrder, date }) =>
      `--date-order ${DATE_ORDER_ARGUMENTS[dateOrder]} (${date ?? 'skips that date'})`,
  );
  return `The date order of "${dateText}" is ambiguous. Pass ${choices.join(' or ')}.`;
}

/** Rejects with the cause when the file is unusable, needs an answer or yields no record. */
export async function previewLogFile(path: string, answers: ImportAnswers): Promise<ImportPreview> {
  const result = await previewImport(await readImportPath(path), { ...answers, now: Date.now() });
  if (result.type === 'dateOrderQuestion') throw new Error(describeDateOrderQuestion(result));
  if (result.type === 'childQuestion') {
    const choices = result.children.map(({ label }) => `--child "${label}"`);
    throw new Error(`The file has several children. Pass ${choices.join(' or ')}.`);
  }
  if (result.dateSpan !== null) return result;

  const [skippedRow] = result.skippedRows;
  throw new Error(
    skippedRow
      ? `Every row was skipped. Line ${skippedRow.lineNumber}: ${describeSkip(skippedRow)}`
      : `No sleep or feed matches --child "${answers.childName}".`,
  );
}
