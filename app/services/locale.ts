import { getCalendars, getLocales } from 'expo-localization';

import type { AmountUnit } from '@/app/domain/amounts';
import type { ClockFormat } from '@/app/text/formatTime';

export interface Locale {
  getClockFormat(): ClockFormat;
  getRegionAmountUnit(): AmountUnit;
}

export const phoneLocale: Locale = {
  getClockFormat: () => (getCalendars()[0].uses24hourClock === false ? '12h' : '24h'),
  getRegionAmountUnit: () => (getLocales()[0].measurementSystem === 'us' ? 'oz' : 'ml'),
};
