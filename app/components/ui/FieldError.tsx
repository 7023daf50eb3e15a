import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="information-circle" color="danger" />
      <Text role="alert" variant="detail" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
