export type DeepLink = { type: 'home'; babyId: string | null } | { type: 'join'; joinCode: string };

const LINK_PATTERN = /^napling:\/\/(home|join)(?:\/([a-z\d-]+))?\/?(?:[?#].*)?$/i;

/** Opens Home, on the baby `babyId` unless that is null. */
export function createHomeUrl(babyId: string | null): string {
  return babyId === null ? 'napling://home' : `napling://home/${babyId}`;
}

/** Null for any other URL, such as the one that launches a development build. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, host, parameter] = LINK_PATTERN.exec(url) ?? [];
  if (host === undefined) return null;
  if (host.toLowerCase() === 'home') return { type: 'home', babyId: parameter ?? null };
  return parameter === undefined ? null : { type: 'join', joinCode: parameter };
}
