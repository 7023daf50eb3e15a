import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const OPEN_SPRING = { duration: 280, dampingRatio: 1 };
const CLOSE_TIMING = { duration: 200 };
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet(): void;
}

/** Reanimated skips these animations when the system asks for reduced motion. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);

  useEffect(() => offset.set(withSpring(0, OPEN_SPRING)), [offset]);

  const dismissSheet = (): void => {
    offset.set(
      withTiming(windowHeight, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  };

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        offset.set(withSpring(0, OPEN_SPRING));
      }
    });

  return {
    panelStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    backdropStyle: useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight })),
    dragGesture,
    dismissSheet,
  };
}
