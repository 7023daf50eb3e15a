import escapeHtml from 'escape-html';

/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

export type MarkupValue = Markup | string | number | false | null | MarkupValue[];

function serializeValue(value: MarkupValue | undefined): string {
  if (typeof value === 'string') return escapeHtml(value);
  // Coordinates need no more precision, and a year's charts hold thousands of them.
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value ? value.source : '';
}

/** A template tag that escapes interpolated strings, joins arrays, and skips `false` and `null`. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}
