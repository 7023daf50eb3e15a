export const SIGN_IN_CODE_LENGTH = 6;
export const JOIN_CODE_LENGTH = 8;

/** The digits of what was typed. From a paste, the last whole code, even after earlier digits. */
export function parseSignInCode(text: string): string {
  const digits = text.replace(/\D/g, '');
  const isPaste = digits.length > SIGN_IN_CODE_LENGTH + 1;
  const pastedCode = isPaste ? text.match(/\d{6}(?!\d)/g)?.at(-1) : undefined;
  return pastedCode ?? digits.slice(0, SIGN_IN_CODE_LENGTH);
}

/** Accepts a typed code, or a pasted link or whole invitation. */
export function parseJoinCode(text: string): string {
  const code = /join\/([\w-]+)/i.exec(text)?.[1] ?? text;
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, JOIN_CODE_LENGTH);
}

/** `ABCD-2345`. */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function formatInvitation(babyName: string, code: string): string {
  return [
    `Join ${babyName}’s sleep log in Napling: napling://join/${code}`,
    `Or open Napling, choose “Join or sign in” and enter ${formatJoinCode(code)}. The code works once, for 48 hours.`,
  ].join('\n\n');
}
