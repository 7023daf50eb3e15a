import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyBackground } from '@/app/components/artwork/SkyBackground';
import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it does not depend on navigation. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <SkyBackground />
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState title={title} message={message} />
      </ScrollView>
      <Button label="Try again" onPress={onRetry} className="mx-4 mb-3" />
    </View>
  );
}
