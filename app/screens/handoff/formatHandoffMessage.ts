import type { EventText, HandoffText, SleepRowText } from './describeHandoff';

function appendDetail(text: string, detail: string | null): string {
  return detail === null ? text : `${text} (${detail})`;
}

function formatEvent(label: string, event: EventText | null): string[] {
  if (!event) return [];
  const time = event.date === null ? event.time : `${event.date} ${event.time}`;
  return [appendDetail(`${label}: ${time}`, event.detail)];
}

function formatSleepList(title: string, rows: readonly SleepRowText[]): string[] {
  if (rows.length === 0) return [];
  return [title, ...rows.map(({ text, duration }) => appendDetail(`• ${text}`, duration))];
}

/** The handoff as plain text. A part with nothing to say is left out. */
export function formatHandoffMessage(handoff: HandoffText, note: string): string {
  const paragraphs = [
    [
      `${handoff.name}, as of ${handoff.currentTime}`,
      handoff.guidance.messageText,
      ...formatEvent('Last wake', handoff.lastWake),
      ...formatEvent('Last feed', handoff.lastFeed),
    ],
    formatSleepList('Today’s naps', handoff.naps),
    formatSleepList('Rest of today (estimates)', handoff.forecast),
    note === '' ? [] : ['Note', note],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
