import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from './Field';
import { Icon } from './Icon';
import { RadioCard } from './RadioCard';
import type { Option } from './SegmentedControl';
import { Text } from './Text';

interface ChoiceTilesProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange(value: T): void;
}

/** One row of large tiles, of which at most one is selected. */
export function ChoiceTiles<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<T>): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2.5">
        {options.map((option) => {
          const isSelected = option.value === value;
          const tone = isSelected ? 'accentText' : 'foreground';
          return (
            <RadioCard
              key={option.label}
              label={option.label}
              isSelected={isSelected}
              onSelect={() => onChange(option.value)}
              className="min-h-20 flex-1 items-center justify-center gap-1 rounded-button px-1 py-2"
            >
              {option.icon && <Icon name={option.icon} size={24} color={tone} />}
              <Text variant="strong" tone={tone} className="text-center">
                {option.label}
              </Text>
            </RadioCard>
          );
        })}
      </View>
    </Field>
  );
}
