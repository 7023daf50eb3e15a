import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/app/context/ThemeContext';

import { EmptyState } from './EmptyState';

export function ProgressState({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const { palette } = useTheme();
  return (
    <EmptyState isMoonAwake title={title} message={message}>
      <ActivityIndicator aria-label={title} size="large" color={palette.accentText} />
    </EmptyState>
  );
}
