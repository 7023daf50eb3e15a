declare function setProcessTimeZone(timeZone: string): void;

/** Sets the device's IANA time zone until the current test ends. Available in `*.test.ts` files. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
