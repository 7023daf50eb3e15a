/** The pattern of `4`, `4.5`, `4,5`, `.5` or `4.5E+01`. */
export const DECIMAL = String.raw`(?:\d+(?:[.,]\d+)?|\.\d+)(?:e[+-]?\d\d?)?`;

const DECIMAL_PATTERN = new RegExp(`^${DECIMAL}$`, 'i');

/** `38,400` is a whole number in some locales and a fraction in others. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Null unless `text` is an unambiguous number of zero or more. */
export function parseDecimal(text: string): number | null {
  if (!DECIMAL_PATTERN.test(text) || GROUPED_DIGITS_PATTERN.test(text)) return null;
  return Number(text.replace(',', '.'));
}
