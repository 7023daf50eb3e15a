import { type ReactElement, useState } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { ChoiceTiles } from '@/app/components/ui/ChoiceTiles';
import type { IconName } from '@/app/components/ui/Icon';
import type { Option } from '@/app/components/ui/SegmentedControl';
import { Sheet } from '@/app/components/ui/Sheet';

interface ChoiceRowProps<T> {
  icon: IconName;
  label: string;
  /** Labels the options in the sheet. */
  prompt: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** A setting with a few values, chosen in a sheet. */
export function ChoiceRow<T>({
  icon,
  label,
  prompt,
  options,
  value,
  onChange,
}: ChoiceRowProps<T>): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const chooseValue = (chosen: T): void => {
    setSheetOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setSheetOpen(false)}>
          <ChoiceTiles label={prompt} options={options} value={value} onChange={chooseValue} />
        </Sheet>
      )}
    </>
  );
}
