import type { ReactElement } from 'react';

import { Text } from '@/app/components/ui/Text';
import { type Instant, SECOND_MS } from '@/app/domain/time';
import { useNow } from '@/app/hooks/useNow';
import { formatTimer } from '@/app/text/formatQuantity';

/** The only component that renders every second. */
export function ElapsedTimer({ start }: { start: Instant }): ReactElement {
  const now = useNow(SECOND_MS);
  return (
    <Text
      allowFontScaling={false}
      className="font-body-bold text-[48px] leading-[58px]"
      tone="onMoonShadow"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatTimer(now - start)}
    </Text>
  );
}
