import { JoinOrSignInScreen } from '@/app/screens/account/JoinOrSignInScreen';
import { PartnerScreen } from '@/app/screens/account/PartnerScreen';
import { SignInScreen } from '@/app/screens/account/SignInScreen';
import { StorageScreen } from '@/app/screens/account/StorageScreen';

import { Stack } from './stack';

export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="JoinOrSignIn" component={JoinOrSignInScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="Partner" component={PartnerScreen} />
  </>
);
