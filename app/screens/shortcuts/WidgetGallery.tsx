import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { SegmentedControl } from '@/app/components/ui/SegmentedControl';
import { useServices } from '@/app/context/RuntimeContext';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useNow } from '@/app/hooks/useNow';

import { LockScreenPreview } from './LockScreenPreview';
import { useWidgetSnapshot } from './useWidgetSnapshot';
import { WidgetPreview } from './WidgetPreview';

type WidgetSize = 'small' | 'medium' | 'lockScreen';

const HOME_SCREEN_SIZES = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
] as const;

const SIZE_OPTIONS = {
  ios: [...HOME_SCREEN_SIZES, { value: 'lockScreen', label: 'Lock Screen' }],
  android: HOME_SCREEN_SIZES,
} as const;

/** The selected baby's widget as it looks now, in each size that this phone offers. */
export function WidgetGallery(): ReactElement {
  const { platform } = useServices();
  const [size, setSize] = useState<WidgetSize>('medium');
  const snapshot = useWidgetSnapshot();
  const clockText = format(useNow(), useClockFormat() === '24h' ? 'HH:mm' : 'h:mm');

  return (
    <Card className="gap-3 p-3">
      <View className="items-center">
        {size === 'lockScreen' ? (
          <LockScreenPreview snapshot={snapshot} clockText={clockText} />
        ) : (
          <WidgetPreview snapshot={snapshot} isWide={size === 'medium'} />
        )}
      </View>
      <SegmentedControl<WidgetSize>
        label="Widget size"
        options={SIZE_OPTIONS[platform]}
        value={size}
        onChange={setSize}
      />
    </Card>
  );
}
