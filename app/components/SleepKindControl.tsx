import type { ReactElement } from 'react';

import { SLEEP_KINDS, type SleepKind } from '@/app/domain/records';
import { SLEEP_KIND_LABELS } from '@/app/text/labels';

import type { IconName } from './ui/Icon';
import { SegmentedControl } from './ui/SegmentedControl';

export const SLEEP_KIND_ICONS: Record<SleepKind, IconName> = { nap: 'partly-sunny', night: 'moon' };

const OPTIONS = SLEEP_KINDS.map((kind) => ({
  value: kind,
  label: SLEEP_KIND_LABELS[kind],
  icon: SLEEP_KIND_ICONS[kind],
}));

interface SleepKindControlProps {
  value: SleepKind;
  onChange(kind: SleepKind): void;
  className?: string;
}

export function SleepKindControl(props: SleepKindControlProps): ReactElement {
  return <SegmentedControl label="Kind of sleep" options={OPTIONS} {...props} />;
}
