import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RaisedSurfaceContext } from './surface';

export function Card({ className = 'p-4', ...props }: ViewProps): ReactElement {
  return (
    <RaisedSurfaceContext value>
      <View className={`rounded-card bg-card ${className}`} {...props} />
    </RaisedSurfaceContext>
  );
}
