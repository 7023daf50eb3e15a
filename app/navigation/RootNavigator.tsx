import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTheme } from '@/app/context/ThemeContext';
import { useAppState } from '@/app/hooks/useAppState';
import { AddBabyScreen } from '@/app/screens/babyProfile/AddBabyScreen';
import { BabyProfileScreen } from '@/app/screens/babyProfile/BabyProfileScreen';
import { BackupScreen } from '@/app/screens/backup/BackupScreen';
import { EditSessionScreen } from '@/app/screens/editSession/EditSessionScreen';
import { ExportScreen } from '@/app/screens/export/ExportScreen';
import { ReportLinksScreen } from '@/app/screens/export/ReportLinksScreen';
import { FeedLogScreen } from '@/app/screens/feedLog/FeedLogScreen';
import { HandoffScreen } from '@/app/screens/handoff/HandoffScreen';
import { HandoffNoteScreen } from '@/app/screens/handoffNote/HandoffNoteScreen';
import { HowItWorksScreen } from '@/app/screens/howItWorks/HowItWorksScreen';
import { ImportScreen } from '@/app/screens/import/ImportScreen';
import { BabySetupScreen } from '@/app/screens/onboarding/BabySetupScreen';
import { StorageChoiceScreen } from '@/app/screens/onboarding/StorageChoiceScreen';
import { WelcomeScreen } from '@/app/screens/onboarding/WelcomeScreen';
import { PrivacyScreen } from '@/app/screens/privacy/PrivacyScreen';
import type { StackRoutes } from '@/app/screens/routes';
import { ShortcutsScreen } from '@/app/screens/shortcuts/ShortcutsScreen';
import { SuggestionsScreen } from '@/app/screens/suggestions/SuggestionsScreen';
import { DayScreen } from '@/app/screens/timeline/DayScreen';

import { ACCOUNT_SCREENS } from './accountScreens';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';
import { useTimeZoneReload } from './useTimeZoneReload';

const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="BabySetup" component={BabySetupScreen} />
    <Stack.Screen name="StorageChoice" component={StorageChoiceScreen} />
  </>
);

const BABY_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Handoff" component={HandoffScreen} />
    <Stack.Screen name="Day" component={DayScreen} />
    <Stack.Screen name="EditSession" component={EditSessionScreen} />
    <Stack.Screen name="FeedLog" component={FeedLogScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="ReportLinks" component={ReportLinksScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="BabyProfile" component={BabyProfileScreen} />
    <Stack.Screen name="AddBaby" component={AddBabyScreen} />
    <Stack.Screen name="HandoffNote" component={HandoffNoteScreen} />
    <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
    <Stack.Screen name="HowItWorks" component={HowItWorksScreen} />
    <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
  </>
);

export function RootNavigator(): ReactElement {
  const { palette, colorScheme } = useTheme();
  const hasBaby = useAppState((state) => state.logs.length > 0);
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useDeepLinks(navigationRef);
  useTimeZoneReload(navigationRef);

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.skyTop, card: palette.sheet },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasBaby ? BABY_SCREENS : ONBOARDING_SCREENS}
        {/* A new key closes these screens when the first baby arrives or the last one is removed. */}
        <Stack.Group navigationKey={hasBaby ? 'withBaby' : 'onboarding'}>
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          {ACCOUNT_SCREENS}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
