import type { AmountUnit } from '@/app/domain/amounts';
import type { Locale } from '@/app/services/locale';
import type { ClockFormat } from '@/app/text/formatTime';

export class FakeLocale implements Locale {
  constructor(
    public clockFormat: ClockFormat = '24h',
    public regionAmountUnit: AmountUnit = 'ml',
  ) {}

  getClockFormat(): ClockFormat {
    return this.clockFormat;
  }

  getRegionAmountUnit(): AmountUnit {
    return this.regionAmountUnit;
  }
}
