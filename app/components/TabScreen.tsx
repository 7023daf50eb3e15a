import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastState } from '@/app/context/ToastContext';

import { CloudBank } from './artwork/CloudBank';
import { SkyBackground } from './artwork/SkyBackground';
import { Text } from './ui/Text';

interface TabScreenProps {
  title: string;
  /** A control beside the title. */
  headerAction?: ReactNode;
  /** A control that floats at the bottom right, above any toast. The content can scroll clear of it. */
  floatingAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a scrolling tab: sky, clouds, title and gutters. */
export function TabScreen({
  title,
  headerAction,
  floatingAction,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasToast = useToastState((state) => state.toast !== null);
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <SkyBackground />
      <CloudBank />
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-28 pt-1.5">
        <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-2">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {headerAction}
        </View>
        {children}
      </ScrollView>
      {floatingAction && (
        <View className={`absolute right-4 ${hasToast ? 'bottom-[100px]' : 'bottom-3'}`}>
          {floatingAction}
        </View>
      )}
    </View>
  );
}
