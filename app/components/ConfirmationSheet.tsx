import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './ui/Button';
import { FieldError } from './ui/FieldError';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      <View className="gap-2.5 pt-1">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </Sheet>
  );
}
