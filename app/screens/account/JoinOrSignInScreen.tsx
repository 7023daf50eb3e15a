import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/screens/routes';

import { parseJoinCode } from './codes';
import { JoinSteps } from './join/JoinSteps';

/** A link only fills the code in: joining always takes a tap. Another link starts the steps again. */
export function JoinOrSignInScreen({ route }: ScreenProps<'JoinOrSignIn'>): ReactElement {
  const linkCode = parseJoinCode(route.params?.joinCode ?? '');
  return <JoinSteps key={linkCode} initialCode={linkCode} />;
}
