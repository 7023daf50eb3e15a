import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './ui/Card';
import { Text } from './ui/Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function ListSection({ title, footnote, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      <Card className="px-4">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" tone="muted" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
