import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/app/context/RuntimeContext';
import { type Toast, useToastState } from '@/app/context/ToastContext';

import { IconButton } from './IconButton';
import { PillButton } from './PillButton';
import { Text } from './Text';

const TOAST_DURATION_MS = 7000;
/** A screen reader reaches the action only after every control of the screen. */
const SCREEN_READER_ACTION_DURATION_MS = 60_000;

/** Clears the tab bar and a form's main action. */
const BOTTOM_OFFSET = 84;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const insets = useSafeAreaInsets();
  const hideToast = useToastState((state) => state.hideToast);
  const { screenReader } = useServices();
  const [isScreenReaderOn, setScreenReaderOn] = useState(false);
  const { message, action, isPersistent } = toast;
  const durationMs =
    action && isScreenReaderOn ? SCREEN_READER_ACTION_DURATION_MS : TOAST_DURATION_MS;

  useEffect(() => {
    void screenReader.isEnabled().then(setScreenReaderOn);
  }, [screenReader]);

  useEffect(() => {
    if (toast.isPersistent) return undefined;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, hideToast]);

  return (
    <View
      className="absolute min-h-14 w-[92%] max-w-[448px] flex-row items-center self-center rounded-button border border-divider bg-sheet py-1 pl-4 pr-1"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET, boxShadow: '0 6px 20px #02081247' }}
    >
      <Text role="alert" variant="detail" className="flex-1 py-1.5">
        {message}
      </Text>
      {action && (
        <PillButton
          variant="link"
          label={action.label}
          className="px-3"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
      {isPersistent && (
        <IconButton icon="close" label="Dismiss" onPress={hideToast} className="bg-transparent" />
      )}
    </View>
  );
}

export function ToastHost(): ReactElement | null {
  const toast = useToastState((state) => state.toast);
  return toast && <ToastView toast={toast} />;
}
