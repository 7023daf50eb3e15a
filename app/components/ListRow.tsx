import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './ui/Icon';
import { IconCircle } from './ui/IconCircle';
import { Pressable } from './ui/Pressable';
import { SwitchIndicator } from './ui/SwitchIndicator';
import { Text, type Tone } from './ui/Text';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface RowContentProps {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  tone?: Tone;
}

function RowContent({ label, icon, description, value, tone }: RowContentProps): ReactElement {
  return (
    <>
      {icon && (
        <View className={description === undefined ? '' : 'self-start pt-1.5'}>
          <IconCircle name={icon} />
        </View>
      )}
      <View className="flex-1 py-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" tone={tone} className="shrink text-[16px] leading-[22px]">
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detail" tone="muted" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

/** A row that only shows something. `children` follow the text. */
export function InfoRow({
  children,
  ...content
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

/** A row that opens a screen or a sheet. */
export function LinkRow({
  onPress,
  ...content
}: RowContentProps & { onPress(): void }): ReactElement {
  return (
    <Pressable
      aria-label={[content.label, content.value].filter(Boolean).join(', ')}
      accessibilityHint={content.description}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <Icon name="chevron-forward" size={18} color="accentText" />
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Pressable>
  );
}
