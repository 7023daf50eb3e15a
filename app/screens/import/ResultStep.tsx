import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';
import { useShowToast } from '@/app/context/ToastContext';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import { useAppNavigation } from '@/app/screens/routes';
import type { ImportReceipt } from '@/app/store/actions/importActions';
import { formatRecordCounts } from '@/app/text/formatRecords';

import { StepFrame } from './StepFrame';

interface ResultStepProps {
  receipt: ImportReceipt;
  babyName: string;
  onUndone(): void;
}

export function ResultStep({ receipt, babyName, onUndone }: ResultStepProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useActions();
  const save = useSave();
  const showToast = useShowToast();
  const undo = useMutation({
    mutationFn: () => actions.undoImport(receipt),
    onSuccess() {
      showToast({ message: 'Import undone' });
      onUndone();
    },
  });

  const countText = formatRecordCounts(receipt.sessionIds.length, receipt.feedIds.length);
  const message = `Added to ${babyName}’s log:\n${countText}`;
  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        variant="secondary"

        label="Undo import"
        isBusy={undo.isPending}
        onPress={() => save(undo.mutateAsync)}
      />
      <Button label="Done" onPress={navigation.goBack} className="grow" />
    </View>
  );
  return (
    <StepFrame announcement={message} footer={footer}>
      <EmptyState isMoonAwake title="History imported" message={message} />
    </StepFrame>
  );
}
