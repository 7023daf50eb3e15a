import type { WidgetSnapshot } from './nativeTypes';

/** What a screen reader says for the widget's current entry. */
export function describeWidget({ title, entries: [entry], syncNote }: WidgetSnapshot): string {
  return [title, entry.headline, `${entry.label} ${entry.value}`, entry.hint, syncNote]
    .filter(Boolean)
    .join('. ');
}
