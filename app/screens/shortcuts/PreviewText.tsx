import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/app/components/ui/Text';

/** One line inside a picture of a widget. Like the picture, it keeps its size. */
export function PreviewText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      className="text-[12px]"
      {...props}
    />
  );
}
