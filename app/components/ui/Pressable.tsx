import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable as NativePressable } from 'react-native';

const GluestackPressable = createPressable({ Root: NativePressable });

const getPressableClassName = tva({
  base: 'data-[active=true]:opacity-70 data-[disabled=true]:opacity-40',
});

/** A button, unless `role` says otherwise, that dims while pressed or disabled. */
export function Pressable({
  className,
  ...props
}: ComponentProps<typeof GluestackPressable>): ReactElement {
  return (
    <GluestackPressable
      role="button"
      className={getPressableClassName({ class: className })}
      {...props}
    />
  );
}
