import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import { SLEEP_KIND_ICONS } from './SleepKindControl';
import { Icon } from './ui/Icon';

const ICONS = { ...SLEEP_KIND_ICONS, feed: 'water' } as const;

export type RecordKind = keyof typeof ICONS;

interface RecordIconProps {
  kind: RecordKind;
  size?: number;
}

/** The symbol of a nap, a night or a feed, on a disc in its chart colour. */
export function RecordIcon({ kind, size = 36 }: RecordIconProps): ReactElement {
  const { palette } = useTheme();
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="absolute inset-0 rounded-full opacity-15"
        style={{ backgroundColor: palette[kind] }}
      />
      <Icon name={ICONS[kind]} size={size / 2} color={kind} />
    </View>
  );
}
