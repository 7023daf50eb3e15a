import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { useLayoutSize } from '@/app/hooks/useLayoutSize';

/** Room for the hint or error below a field. */
const INPUT_MARGIN = 36;

/** Keeps the focused field in view when the keyboard makes this view shorter. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [{ height: viewportHeight }, measureViewport] = useLayoutSize();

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
      contentContainerClassName="grow"
    >
      <View ref={contentRef} className="grow gap-4 px-4 pb-6 pt-2">
        {children}
      </View>
    </ScrollView>
  );
}
