import { convertToMl } from '@/app/domain/amounts';

import { DECIMAL, parseDecimal } from './parseDecimal';

const AMOUNT_PATTERN = new RegExp(`(${DECIMAL}) ?(?:fl\\.? ?)?(ml|oz)\\b`, 'i');

/** Finds an amount such as `4.5oz`, `4 FLOZ` or `120 ml` anywhere in `text`. */
export function parseAmountMl(text: string): number | null {
  const [, amountText = '', unit = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  const amount = parseDecimal(amountText);
  return amount === null ? null : convertToMl(amount, unit.toLowerCase() === 'oz' ? 'oz' : 'ml');
}
