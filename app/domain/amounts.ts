export const AMOUNT_UNITS = ['ml', 'oz'] as const;

/** `oz` is the US fluid ounce. */
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

const ML_PER_OZ = 29.5735;

/** Rounds to a whole millilitre, the stored precision. */
export function convertToMl(amount: number, unit: AmountUnit): number {
  return Math.round(unit === 'oz' ? amount * ML_PER_OZ : amount);
}

/** Rounds ounces to one decimal. */
export function convertFromMl(amountMl: number, unit: AmountUnit): number {
  return unit === 'oz' ? Math.round((amountMl / ML_PER_OZ) * 10) / 10 : amountMl;
}
