import { type GestureResponderHandlers, PanResponder } from 'react-native';

const CAPTURE_DISTANCE = 16;
const SWIPE_DISTANCE = 40;

/** A step that is null has no page to go to. */
export interface PagingSteps {
  showEarlier: (() => void) | null;
  showLater: (() => void) | null;
}

/** View props that turn the page on a sideways swipe, and leave taps and scrolling alone. */
export function createSwipeHandlers(steps: PagingSteps): GestureResponderHandlers {
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(CAPTURE_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease(_event, { dx }) {
      if (dx > SWIPE_DISTANCE) steps.showEarlier?.();
      if (dx < -SWIPE_DISTANCE) steps.showLater?.();
    },
  }).panHandlers;
}
