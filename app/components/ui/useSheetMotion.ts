import { useEffect, useState } from 'react';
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

export const SHEET_OPEN_DURATION_MS = 280;

const OPEN_SPRING = { duration: SHEET_OPEN_DURATION_MS, dampingRatio: 1 };
const CLOSE_TIMING = { duration: 200 };
const DRAG_START_DISTANCE = 12;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

export interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  createDragGesture(): PanGesture;
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet(): void;
}

/** Reanimated skips these animations when the system asks for reduced motion. */
export function useSheetMotion(onClose: () => unknown): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const [closeAttemptCount, setCloseAttemptCount] = useState(0);

  // A sheet that outlives `onClose`, as after a failed save, slides back in. Left off screen, it
  // would block every touch.
  useEffect(() => offset.set(withSpring(0, OPEN_SPRING)), [offset, closeAttemptCount]);

  const attemptClose = async (): Promise<void> => {
    await onClose();
    setCloseAttemptCount((count) => count + 1);
  };

  const dismissSheet = (): void => {
    offset.set(
      withTiming(windowHeight, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(attemptClose);
      }),
    );
  };

  const createDragGesture = (): PanGesture =>
    Gesture.Pan()
      .activeOffsetY(DRAG_START_DISTANCE)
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
    createDragGesture,
    dismissSheet,
  };
}
