import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import { OTHER_APP_FORMATS } from '@/app/import/formats/appFormats';

import { SpreadsheetHelpSheet } from './SpreadsheetHelpSheet';
import { StepFrame } from './StepFrame';

export function IntroStep({ onChooseFile }: { onChooseFile(): void }): ReactElement {
  const [isHelpOpen, setHelpOpen] = useState(false);
  return (
    <StepFrame
      footer={<Button icon="folder-open-outline" label="Choose a file" onPress={onChooseFile} />}
    >
      <EmptyState
        title="Bring your history"
        message="With past sleeps, suggestions are personal from the first day."
      />
      <ListSection
        title="Reads CSV exports from"
        footnote="The file is read on this phone, and you see a preview first."
      >
        <View className="flex-row flex-wrap gap-2 py-4">
          {OTHER_APP_FORMATS.map(({ name }) => (
            <View key={name} className="grow items-center rounded-xl bg-inset px-2.5 py-2">
              <Text variant="strong">{name}</Text>
            </View>
          ))}
        </View>
        <LinkRow
          icon="grid"
          label="Your own spreadsheet"
          description="Or a CSV exported from Napling"
          onPress={() => setHelpOpen(true)}
        />
      </ListSection>
      {isHelpOpen && <SpreadsheetHelpSheet onClose={() => setHelpOpen(false)} />}
    </StepFrame>
  );
}
