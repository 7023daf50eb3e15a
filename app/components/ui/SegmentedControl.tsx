import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useControlFill } from './surface';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
  className?: string;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<T>): ReactElement {
  const trackFill = useControlFill();
  const selectionFill = trackFill === 'bg-card' ? 'bg-inset' : 'bg-sheet';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full ${trackFill} ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accentText' : 'muted';
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 grow flex-row items-center justify-center gap-1.5 px-1"
          >
            {isSelected && <View className={`absolute inset-1 rounded-full ${selectionFill}`} />}
            {option.icon && <Icon name={option.icon} size={17} color={tone} />}
            <Text
              variant="strong"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={options.length > 2 ? 1.3 : 1.5}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
