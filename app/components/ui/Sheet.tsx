import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';

import { useSheetPortal } from '@/app/context/SheetContext';
import { useToastState } from '@/app/context/ToastContext';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps extends Omit<SheetPanelProps, 'motion'> {
  /** Called after a drag down, a tap outside, or Android's back button. It may be asynchronous. */
  onClose(): unknown;
}

function VisibleSheet({ onClose, ...panelProps }: SheetProps): null {
  const motion = useSheetMotion(onClose);
  const hideTimedToast = useToastState((state) => state.hideTimedToast);

  // An earlier Undo would lie over the sheet's own buttons.
  useEffect(() => hideTimedToast(), [hideTimedToast]);

  useSheetPortal(
    <NavigationContext value={use(NavigationContext)}>
      <SheetPanel {...panelProps} motion={motion} />
    </NavigationContext>,
    motion.dismissSheet,
  );
  return null;
}

/** A bottom sheet that is open while it is mounted. It waits, hidden, while a link shows another screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <VisibleSheet {...props} /> : null;
}
