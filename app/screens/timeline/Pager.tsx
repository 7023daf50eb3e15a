import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/app/components/ui/IconButton';

import type { PagingSteps } from './createSwipeHandlers';

interface PagerProps extends PagingSteps {
  unit: 'week' | 'day';
  /** Shown between the arrows. */
  children?: ReactNode;
}

export function Pager({ unit, showEarlier, showLater, children }: PagerProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-full bg-card">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        isDisabled={!showEarlier}
        onPress={() => showEarlier?.()}
        className="z-10 bg-transparent"
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isDisabled={!showLater}
        onPress={() => showLater?.()}
        className="bg-transparent"
      />
    </View>
  );
}
