import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverflow } from '@/app/hooks/useOverflow';

/** Room for the hint or error below a field. */
const INPUT_MARGIN = 36;

interface FormScrollViewProps {
  /** Without a footer below it, the content scrolls under the home indicator. */
  hasFooter: boolean;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard makes this view shorter. */
export function FormScrollView({ hasFooter, children }: FormScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { hasOverflow, viewportHeight, measureViewport, measureContent } = useOverflow();

  useEffect(() => {
    const scrollToFocusedInput = (): void => {
      if (!contentRef.current) return;
      const input = TextInput.State.currentlyFocusedInput();
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = top + height + INPUT_MARGIN - viewportHeight;
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: Math.min(offset, top) });
      });
    };
    // iOS resizes this view before `keyboardDidShow`, and Android after it.
    if (Keyboard.isVisible()) scrollToFocusedInput();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={measureViewport}
      className={`border-divider ${hasFooter && hasOverflow ? 'border-b' : ''}`}
      contentContainerClassName="grow"
    >
      <View
        ref={contentRef}
        onLayout={measureContent}
        className="grow gap-4 px-4 pt-2"
        style={{ paddingBottom: 24 + (hasFooter ? 0 : insets.bottom) }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
