import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/app/screens/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
