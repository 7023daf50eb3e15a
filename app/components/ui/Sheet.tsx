import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaletteScope, useTheme } from '@/app/context/ThemeContext';

import { RaisedSurfaceContext } from './surface';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  /** Called after a drag down, a tap outside, or Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. As a native modal it holds the screen reader's focus. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { panelStyle, backdropStyle, dragGesture, dismissSheet } = useSheetMotion(onClose);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      <GestureHandlerRootView>
        <PaletteScope {...theme}>
          <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
            <Pressable
              role="button"
              aria-label="Close sheet"
              onPress={dismissSheet}
              className="flex-1 bg-backdrop"
            />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.container, { paddingTop: insets.top + 24 }]}
          >
            <Animated.View style={[styles.panel, panelStyle]}>
              <View
                onAccessibilityEscape={dismissSheet}
                className="shrink rounded-t-sheet bg-sheet"
              >
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} className="gap-4 px-5 pb-3 pt-2.5">
                    <View className="h-[5px] w-10 self-center rounded-full bg-muted opacity-40" />
                    <Text role="heading" variant="figure">
                      {title}
                    </Text>
                  </View>
                </GestureDetector>
                <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                  <View className="gap-4 px-5" style={{ paddingBottom: insets.bottom + 16 }}>
                    <RaisedSurfaceContext value>{children}</RaisedSurfaceContext>
                  </View>
                </ScrollView>
              </View>
            </Animated.View>
          </KeyboardAvoidingView>
          <ToastHost />
        </PaletteScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
});
