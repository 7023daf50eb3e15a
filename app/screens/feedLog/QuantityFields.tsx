import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/app/components/ui/PillButton';
import { TextField } from '@/app/components/ui/TextField';
import type { Feed } from '@/app/domain/records';
import { useAmountUnit } from '@/app/hooks/useFormats';
import { formatAmount } from '@/app/text/formatQuantity';

import { AmountUnitControl } from './AmountUnitControl';
import { type FeedDraft, getAmountText } from './feedDraft';

const MAX_QUANTITY_LENGTH = 6;

interface QuantityFieldsProps {
  draft: FeedDraft;
  lastFeed: Feed | undefined;
  amountError: string | undefined;
  durationError: string | undefined;
  onChange(patch: Partial<FeedDraft>): void;
}

export function QuantityFields({
  draft,
  lastFeed,
  amountError,
  durationError,
  onChange,
}: QuantityFieldsProps): ReactElement {
  const unit = useAmountUnit();
  const lastAmountMl = lastFeed?.type === draft.type ? lastFeed.amountMl : null;
  return (
    <>
      <View className="gap-2.5">
        <View className="flex-row gap-2.5">
          <View className="flex-1">
            <TextField
              label={`Amount (${unit})`}
              placeholder="Optional"
              inputMode="decimal"
              maxLength={MAX_QUANTITY_LENGTH}
              value={getAmountText(draft, unit)}
              error={amountError}
              onChangeText={(text) => onChange({ amount: { text } })}
            />
          </View>
          <View className="w-28">
            <AmountUnitControl />
          </View>
        </View>
        {lastAmountMl !== null && (
          <PillButton
            icon="repeat"
            label={`${formatAmount(lastAmountMl, unit)} again`}
            onPress={() => onChange({ amount: { ml: lastAmountMl } })}
            className="self-start"
          />
        )}
      </View>
      <TextField
        label="Minutes"
        placeholder="Optional"
        inputMode="numeric"
        maxLength={MAX_QUANTITY_LENGTH}
        value={draft.durationText}
        error={durationError}
        onChangeText={(durationText) => onChange({ durationText })}
      />
    </>
  );
}
