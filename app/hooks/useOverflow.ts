import type { LayoutChangeEvent } from 'react-native';

import { useLayoutSize } from './useLayoutSize';

interface Overflow {
  hasOverflow: boolean;
  viewportHeight: number;
  measureViewport(event: LayoutChangeEvent): void;
  measureContent(event: LayoutChangeEvent): void;
}

/** Whether a scroll view's content is taller than the view, and the `onLayout` handler for each. */
export function useOverflow(): Overflow {
  const [{ height: viewportHeight }, measureViewport] = useLayoutSize();
  const [{ height: contentHeight }, measureContent] = useLayoutSize();
  // Each height is rounded to a pixel, so equal ones can differ by a fraction of a point.
  const hasOverflow = viewportHeight > 0 && contentHeight - viewportHeight > 1;
  return { hasOverflow, viewportHeight, measureViewport, measureContent };
}
