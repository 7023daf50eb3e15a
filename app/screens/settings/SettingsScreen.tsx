import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BabyControl } from '@/app/components/BabyControl';
import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { TabScreen } from '@/app/components/TabScreen';
import { useAppNavigation } from '@/app/screens/routes';

import { AppSection } from './AppSection';
import { BabySection } from './BabySection';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { RemindersSection } from './RemindersSection';
import { SharingSection } from './SharingSection';

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <TabScreen title="Settings">
      <BabyControl />
      <View className="gap-4">
        <BabySection />
        <SharingSection />
        <RemindersSection />
        <AppSection />
        <ListSection title="Your data">
          <LinkRow
            icon="document-text"
            label="Export a report"
            onPress={() => navigate('Export')}
          />
          <LinkRow icon="download" label="Import history" onPress={() => navigate('Import')} />
          <LinkRow icon="archive" label="Backup" onPress={() => navigate('Backup')} />
          <LinkRow icon="lock-closed" label="Privacy" onPress={() => navigate('Privacy')} />
          <DeleteAllDataRow />
        </ListSection>
      </View>
    </TabScreen>
  );
}
