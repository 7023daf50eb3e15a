import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './ui/Icon';
import { RaisedSurfaceContext, useControlFill } from './ui/surface';
import { Text } from './ui/Text';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  /** Pill buttons with the next steps. */
  children?: ReactNode;
}

/** A calm inline message. */
export function Notice({
  message,
  title,
  icon = 'information-circle-outline',
  children,
}: NoticeProps): ReactElement {
  return (
    <View className={`gap-3 rounded-card p-4 ${useControlFill()}`}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} size={21} color="accentText" />
        <View className="flex-1 gap-0.5">
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {children && (
        <RaisedSurfaceContext value>
          <View className="flex-row flex-wrap justify-end gap-2">{children}</View>
        </RaisedSurfaceContext>
      )}
    </View>
  );
}
