import { previewImport, type PreviewOptions, type PreviewResult } from '@/app/import/previewImport';
import { readImportFile } from '@/app/import/readImportFile';

/** Runs both stages of an import on text in memory, for tests and benchmarks. */
export async function previewImportText(
  text: string,
  options: PreviewOptions,
): Promise<PreviewResult> {
  const source = { sizeBytes: Buffer.byteLength(text), readText: () => Promise.resolve(text) };
  return previewImport(await readImportFile(source), options);
}
