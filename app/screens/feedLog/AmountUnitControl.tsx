import type { ReactElement } from 'react';

import { Field } from '@/app/components/ui/Field';
import { SegmentedControl } from '@/app/components/ui/SegmentedControl';
import { AMOUNT_UNITS } from '@/app/domain/amounts';
import { useActions } from '@/app/hooks/useAppState';
import { useAmountUnit } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';

const OPTIONS = AMOUNT_UNITS.map((unit) => ({ value: unit, label: unit }));

/** Changes the app's unit setting without leaving the form. */
export function AmountUnitControl(): ReactElement {
  const actions = useActions();
  const save = useSave();
  return (
    <Field label="Unit">
      <SegmentedControl
        label="Unit"
        options={OPTIONS}
        value={useAmountUnit()}
        onChange={(amountUnit) => save(() => actions.updateSettings({ amountUnit }))}
        className="min-h-14"
      />
    </Field>
  );
}
