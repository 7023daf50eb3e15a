import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { IconCircle } from '@/app/components/ui/IconCircle';
import { RadioCard } from '@/app/components/ui/RadioCard';
import { Text } from '@/app/components/ui/Text';
import type { StorageMode } from '@/app/domain/settings';

const OPTIONS = [
  {
    mode: 'local',
    icon: 'phone-portrait',
    label: 'This phone only',
    description: 'No account needed. Napling sends nothing anywhere.',
  },
  {
    mode: 'sync',
    icon: 'cloud',
    label: 'Sync and share',
    description:
      'Log together with a partner, also offline. Napling’s server stores your email and your baby’s profile, sleeps and feeds.',
  },
] as const;

interface StorageModeOptionsProps {
  value: StorageMode;
  onChange(mode: StorageMode): void;
}

export function StorageModeOptions({ value, onChange }: StorageModeOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Storage" className="gap-3">
      {OPTIONS.map(({ mode, icon, label, description }) => {
        const isSelected = mode === value;
        return (
          <RadioCard
            key={mode}
            label={label}
            isSelected={isSelected}
            hint={description}
            onSelect={() => onChange(mode)}
            className="gap-1 rounded-card p-3.5"
          >
            <View className="flex-row items-center gap-3">
              <IconCircle name={icon} />
              <Text variant="heading" className="flex-1">
                {label}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isSelected ? 'accentText' : 'muted'}
              />
            </View>
            <Text variant="detail" tone="muted" className="pl-11">
              {description}
            </Text>
          </RadioCard>
        );
      })}
    </View>
  );
}
