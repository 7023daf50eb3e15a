import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MoonIllustration } from './artwork/MoonIllustration';
import { Text } from './ui/Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** The awake moon suits a finished task. */
  isMoonAwake?: boolean;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  isMoonAwake = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <MoonIllustration isAwake={isMoonAwake} />
      <Text role="heading" variant="figure" className="pt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="gap-2.5 self-stretch pt-4">{children}</View>}
    </View>
  );
}
