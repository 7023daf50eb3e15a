import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

/** Hermes caches the time zone when it starts, so `Date` follows a new one only after a reload. */
export interface TimeZone {
  hasChanged(): boolean;
  reloadApp(): Promise<void>;
}

export function createPhoneTimeZone(): TimeZone {
  const getTimeZoneName = (): string | null => getCalendars()[0].timeZone;
  const initialName = getTimeZoneName();
  return {
    hasChanged: () => getTimeZoneName() !== initialName,
    reloadApp: () => reloadAppAsync('The time zone changed'),
  };
}
