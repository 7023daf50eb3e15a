import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyBackground } from './artwork/SkyBackground';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';

interface StackScreenProps {
  title: string;
  /** A control at the end of the title row. */
  headerAction?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen: sky, back button, title, scrolling content and footer. */
export function StackScreen({
  title,
  headerAction,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1"
      style={{ paddingTop: insets.top, paddingBottom: footer ? insets.bottom : 0 }}
    >
      <SkyBackground />
      {/* Android draws edge to edge and does not resize the window, so both systems need padding. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-row items-center gap-3 px-4 pb-2 pt-1.5">
          <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          <Text role="heading" variant="figure" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          {headerAction}
        </View>
        <FormScrollView hasFooter={Boolean(footer)}>{children}</FormScrollView>
        {footer && <View className="gap-2.5 px-4 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
