import type { ReactElement } from 'react';

import { Text } from './ui/Text';

/** A longer value, such as `11:40 am – 12:20 pm`, takes a smaller size to stay on one line. */
const MAX_HERO_LENGTH = 14;

/** A card's key figure, on one line. */
export function HeroFigure({ value }: { value: string }): ReactElement {
  return (
    <Text
      variant={value.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
      tone="accentText"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </Text>
  );
}
