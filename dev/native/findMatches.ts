/** The first capture group of every match. `pattern` must be global. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, group]) => group ?? []);
}
