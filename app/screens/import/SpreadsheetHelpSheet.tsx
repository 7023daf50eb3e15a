import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text, type Tone } from '@/app/components/ui/Text';

function ExampleRow({ cells, tone }: { cells: readonly string[]; tone?: Tone }): ReactElement {
  return (
    <View accessible className="flex-row gap-2 px-4 py-3">
      {cells.map((cell, index) => (
        <Text key={cell} variant="strong" tone={tone} className={index ? 'flex-1' : 'flex-[1.7]'}>
          {cell}
        </Text>
      ))}
    </View>
  );
}

export function SpreadsheetHelpSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Your own spreadsheet" onClose={onClose}>
      <Text tone="muted">Napling reads a sheet with one sleep in each row, saved as CSV.</Text>
      <View className="rounded-button bg-inset">
        <ExampleRow cells={['Date', 'Start', 'End']} tone="accentText" />
        <View className="h-px bg-divider" />
        <ExampleRow cells={['20 Nov 2026', '9:15 am', '10:30 am']} />
        <View className="h-px bg-divider" />
        <ExampleRow cells={['20 Nov 2026', '7:40 pm', '6:25 am']} />
      </View>
      <Text variant="detail" tone="muted">
        The 24-hour clock works too, and so does “Duration (min)” in place of “End”.
      </Text>
      <Button variant="secondary" label="Close" onPress={onClose} />
    </Sheet>
  );
}
