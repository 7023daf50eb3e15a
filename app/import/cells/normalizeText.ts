/** No imported value is longer. The limit bounds the cost of every pattern that reads a cell. */
const MAX_CELL_LENGTH = 200;

/** Turns white space, full-width characters and separate accents into their plain forms. */
export function normalizeCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH).replace(/\s+/g, ' ');
  // Hermes calls into the platform for `normalize`, which is too slow for every cell of a file.
  return /[^ -~]/.test(text) ? text.normalize('NFKC') : text;
}

/** Drops case, spaces and ASCII punctuation: `Duration (min)` equals `duration_min`. */
export function normalizeLabel(label: string): string {
  return normalizeCell(label)
    .toLowerCase()
    .replace(/[^a-z0-9\u00a1-\uffff]/g, '');
}
