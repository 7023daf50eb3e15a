import { previewImportText } from '@/dev/tools/previewImportText';

import type { ImportPreview, PreviewOptions } from '../previewImport';

export const NOW = Date.UTC(2027, 0, 9, 12);

export function runImport(lines: string[], options: Partial<PreviewOptions> = {}) {
  return previewImportText(lines.join('\n'), { now: NOW, ...options });
}

export async function previewLines(lines: string[], options: Partial<PreviewOptions> = {}) {
  const result = await runImport(lines, options);
  if (result.type !== 'preview') throw new Error(`result.type must be preview, got ${result.type}`);
  return result;
}

export function formatUtc(instant: number) {
  return new Date(instant).toISOString().slice(0, 16).replace('T', ' ');
}

/** Each session as `[kind, start in UTC, minutes]`. */
export function listSessions({ sessions }: ImportPreview) {
  return sessions.map(({ kind, start, end }) => [kind, formatUtc(start), (end - start) / 60_000]);
}

/** Each feed as `[type, time in UTC, amountMl, durationMin]`. */
export function listFeeds({ feeds }: ImportPreview) {
  return feeds.map((feed) => [feed.type, formatUtc(feed.time), feed.amountMl, feed.durationMin]);
}
