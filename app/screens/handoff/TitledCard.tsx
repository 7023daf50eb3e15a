import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon, type IconName } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';

interface TitledCardProps {
  icon: IconName;
  title: string;
  className?: string;
  children: ReactNode;
}

export function TitledCard({
  icon,
  title,
  className = '',
  children,
}: TitledCardProps): ReactElement {
  return (
    <Card className={`gap-2 p-4 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={16} color="accentText" />
        <Text role="heading" variant="label" tone="muted" className="shrink">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
