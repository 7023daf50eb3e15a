import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useServices } from '@/app/context/RuntimeContext';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { screenReader } = useServices();
  useEffect(() => screenReader.announce(message), [screenReader, message]);

  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name="information-circle" color="danger" />
      <Text role="alert" variant="detail" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
