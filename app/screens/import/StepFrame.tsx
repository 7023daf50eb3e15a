import { type ReactElement, type ReactNode, useEffect } from 'react';

import { StackScreen } from '@/app/components/StackScreen';
import { useServices } from '@/app/context/RuntimeContext';

interface StepFrameProps {
  /** Spoken when the step appears, because one step replaces another without a navigation. */
  announcement?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepFrame({ announcement, ...props }: StepFrameProps): ReactElement {
  const { screenReader } = useServices();
  useEffect(() => {
    if (announcement !== undefined) screenReader.announce(announcement);
  }, [screenReader, announcement]);

  return <StackScreen title="Import history" {...props} />;
}
