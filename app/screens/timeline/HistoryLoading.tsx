import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import { useTheme } from '@/app/context/ThemeContext';

export function HistoryLoading(): ReactElement {
  const { palette } = useTheme();
  return (
    <EmptyState title="Opening earlier days" message="This only takes a moment.">
      <ActivityIndicator color={palette.accentText} />
    </EmptyState>
  );
}
