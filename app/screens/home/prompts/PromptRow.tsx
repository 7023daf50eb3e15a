import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';

interface PromptRowProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** One quiet line at the foot of the guidance card. */
export function PromptRow({ icon, label, onPress }: PromptRowProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2 border-t border-divider py-1"
    >
      <Icon name={icon} color="accentText" />
      <Text variant="strong" tone="accentText" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="accentText" />
    </Pressable>
  );
}
