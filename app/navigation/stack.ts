import type { NavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/app/screens/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export function isAtStackRoot(navigation: NavigationContainerRef<StackRoutes>): boolean {
  return navigation.getRootState()?.routes.length === 1;
}
