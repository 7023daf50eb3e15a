import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StackScreen } from '@/app/components/StackScreen';

interface StepFrameProps {
  /** Spoken when the step appears, because one step replaces another without a navigation. */
  announcement?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepFrame({ announcement, ...props }: StepFrameProps): ReactElement {
  useEffect(() => {
    if (announcement !== undefined) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return <StackScreen title="Import history" {...props} />;
}
