import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RecordIcon, type RecordKind } from './RecordIcon';
import { Card } from './ui/Card';
import { Text } from './ui/Text';

interface RecordSummaryProps {
  kind: RecordKind;
  label: string;
  figure: string;
  /** Shown below the figure. */
  children?: ReactNode;
}

/** Heads a form with what it will save, and for which baby. */
export function RecordSummary({ kind, label, figure, children }: RecordSummaryProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1 pl-1">
          <Text variant="label" tone="muted" numberOfLines={2}>
            {label}
          </Text>
          <Text variant={kind === 'feed' ? 'title' : 'hero'} tone="accentText">
            {figure}
          </Text>
        </View>
        <RecordIcon kind={kind} size={56} />
      </View>
      {children}
    </Card>
  );
}
