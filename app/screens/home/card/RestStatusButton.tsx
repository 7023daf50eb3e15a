import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { RestStatus } from '@/app/domain/restStatus';
import { describeRestStatus } from '@/app/text/describeRestStatus';

import { FigureTile } from './FigureTile';

/** The status indicator. It opens a sheet that explains the figure. */
export function RestStatusButton({ status }: { status: RestStatus }): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = (): void => setSheetOpen(false);
  const text = describeRestStatus(status);
  const isRestingWell = status.type === 'restingWell';

  return (
    <>
      <Pressable
        aria-label={text.label}
        accessibilityHint="Explains this status"
        onPress={() => setSheetOpen(true)}
        className="min-h-12 max-w-[55%] justify-center"
      >
        <View className="flex-row items-center gap-1 rounded-full bg-inset px-2.5 py-[5px]">
          {isRestingWell && <Icon name="leaf" size={13} color="status" />}
          <Text
            variant="caption"
            tone={isRestingWell ? 'status' : 'muted'}
            className="shrink font-body-bold"
          >
            {text.label}
          </Text>
        </View>
      </Pressable>
      {isSheetOpen && (
        <Sheet title={text.label} onClose={closeSheet}>
          <View className="flex-row flex-wrap gap-2.5">
            {status.type !== 'openBeyondLimit' && (
              <FigureTile label="Last 24 hours" value={text.total} />
            )}
            <FigureTile label="Typical for age" value={text.typicalRange} />
          </View>
          <Text>{text.explanation}</Text>
          <Text variant="detail" tone="muted">
            {text.footnote}
          </Text>
          <Button variant="secondary" label="Close" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
