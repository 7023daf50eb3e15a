import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  KeyboardAvoidingView,
  type Text as NativeText,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/app/context/RuntimeContext';
import { useOverflow } from '@/app/hooks/useOverflow';

import { RaisedSurfaceContext } from './surface';
import { Text } from './Text';
import { SHEET_OPEN_DURATION_MS, type SheetMotion } from './useSheetMotion';

export interface SheetPanelProps {
  title: string;
  /** A picker wheel needs vertical drags, so only the title drags its sheet. */
  hasWheel?: boolean;
  motion: SheetMotion;
  children: ReactNode;
}

/** Takes the screen reader's focus once the sheet is on screen. */
function SheetTitle({ title }: { title: string }): ReactElement {
  const { screenReader } = useServices();
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) screenReader.focusView(titleRef.current);
    }, SHEET_OPEN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [screenReader, title]);

  return (
    <Text ref={titleRef} role="heading" variant="figure">
      {title}
    </Text>
  );
}

export function SheetPanel({
  title,
  hasWheel = false,
  motion: { panelStyle, backdropStyle, createDragGesture, dismissSheet },
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasOverflow, measureViewport, measureContent } = useOverflow();

  return (
    <>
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
          <View onAccessibilityEscape={dismissSheet} className="shrink rounded-t-sheet bg-sheet">
            <GestureDetector gesture={createDragGesture()}>
              <View collapsable={false} className="gap-4 px-5 pb-3 pt-2.5">
                <View className="h-[5px] w-10 self-center rounded-full bg-muted opacity-40" />
                <SheetTitle title={title} />
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              onLayout={measureViewport}
              className="grow-0"
            >
              <GestureDetector gesture={createDragGesture().enabled(!hasOverflow && !hasWheel)}>
                <View
                  collapsable={false}
                  onLayout={measureContent}
                  className="gap-4 px-5"
                  style={{ paddingBottom: insets.bottom + 16 }}
                >
                  <RaisedSurfaceContext value>{children}</RaisedSurfaceContext>
                </View>
              </GestureDetector>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
});
