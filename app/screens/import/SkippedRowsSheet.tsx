import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { describeSkip } from '@/app/import/describeImport';

import type { SkipGroup } from './describePreview';

/** A repeated import skips thousands of rows, which is too many to render at once. */
const PAGE_SIZE = 50;

interface SkippedRowsSheetProps {
  group: SkipGroup;
  onClose(): void;
}

export function SkippedRowsSheet({ group, onClose }: SkippedRowsSheetProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Sheet title={describeSkip(group)} onClose={onClose}>
      <View>
        {group.rows.slice(0, visibleCount).map(({ lineNumber, startText, cellText }) => (
          <View
            key={lineNumber}
            accessible
            className="flex-row justify-between gap-4 border-b border-divider py-3"
          >
            <Text variant="strong">Line {lineNumber}</Text>
            <Text variant="detail" tone="muted" className="shrink text-right">
              {cellText === undefined ? startText : `“${cellText}”`}
            </Text>
          </View>
        ))}
      </View>
      {visibleCount < group.rows.length && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Button variant="secondary" label="Close" onPress={onClose} />
    </Sheet>
  );
}
