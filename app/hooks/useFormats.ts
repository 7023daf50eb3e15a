import { useServices } from '@/app/context/RuntimeContext';
import type { AmountUnit } from '@/app/domain/amounts';
import type { ClockFormat } from '@/app/text/formatTime';

import { useAppState } from './useAppState';

export function useClockFormat(): ClockFormat {
  return useServices().locale.getClockFormat();
}

export function useAmountUnit(): AmountUnit {
  const { locale } = useServices();
  return useAppState((state) => state.settings.amountUnit) ?? locale.getRegionAmountUnit();
}
