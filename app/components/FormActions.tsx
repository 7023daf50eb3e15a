import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './ui/Button';

interface FormActionsProps {
  onSave(): void;
  /** Undefined for a record that is not saved yet. */
  onDelete?(): void;
}

/** The footer of a record's form. */
export function FormActions({ onSave, onDelete }: FormActionsProps): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {onDelete && (
        <Button variant="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
      )}
      <Button label="Save" onPress={onSave} className="flex-1" />
    </View>
  );
}
