import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CalendarDate } from '@/app/domain/time';
import type { BabyProfile } from '@/app/domain/validation/validateBabyProfile';

import type { AccountRoutes } from './account/routes';

export type TabRoutes = {
  Home: undefined;
  Timeline: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackRoutes = AccountRoutes & {
  Welcome: undefined;
  BabySetup: undefined;
  StorageChoice: { profile: BabyProfile };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Handoff: undefined;
  Day: { date: CalendarDate };
  /** Without `sessionId`, adds a past session on `date`, or today. */
  EditSession: { sessionId?: string; date?: CalendarDate };
  /** Without `feedId`, adds a feed on `date`, or now. */
  FeedLog: { feedId?: string; date?: CalendarDate };
  Export: undefined;
  ReportLinks: undefined;
  Import: undefined;
  Backup: undefined;
  BabyProfile: undefined;
  AddBaby: undefined;
  HandoffNote: undefined;
  Suggestions: undefined;
  HowItWorks: undefined;
  Shortcuts: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
