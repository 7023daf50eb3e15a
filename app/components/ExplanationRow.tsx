import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './ui/Icon';
import { IconCircle } from './ui/IconCircle';
import { Text } from './ui/Text';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  text: string;
  /** A drawing below the text. */
  children?: ReactNode;
}

export function ExplanationRow({ icon, title, text, children }: ExplanationRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 py-3.5">
      <IconCircle name={icon} />
      <View className="flex-1 gap-0.5 pt-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
