export const SETTINGS_KEY = 'settings';
export const ACCOUNT_KEY = 'account';
export const QUARANTINE_PREFIX = 'quarantine/';

const BABIES_PREFIX = 'babies/';

/** Every key of one baby starts with this. */
export function getBabyPrefix(babyId: string): string {
  return `${BABIES_PREFIX}${babyId}/`;
}

/** The distinct baby ids in `keys`. */
export function parseBabyIds(keys: readonly string[]): string[] {
  const babyIds = keys
    .filter((key) => key.startsWith(BABIES_PREFIX))
    .map((key) => key.slice(BABIES_PREFIX.length, key.indexOf('/', BABIES_PREFIX.length)));
  return [...new Set(babyIds)];
}
