import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const DISPLAY_VARIANTS = {
  hero: 'font-display text-[42px] leading-[50px]',
  title: 'font-display text-[32px] leading-[40px]',
  figure: 'font-display text-[26px] leading-[32px]',
};

const VARIANTS = {
  ...DISPLAY_VARIANTS,
  heading: 'font-body-extrabold text-[17px] leading-[23px]',
  body: 'font-body text-[17px] leading-[24px]',
  strong: 'font-body-extrabold text-[15px] leading-[21px]',
  detail: 'font-body text-[15px] leading-[21px]',
  caption: 'font-body text-[13px] leading-[18px]',
  label: 'font-body-extrabold text-[12px] uppercase leading-[16px] tracking-[1px]',
};

const TONES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accentText: 'text-accentText',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onButton: 'text-onButton',
  onMoonShadow: 'text-onMoonShadow',
  status: 'text-status',
  danger: 'text-danger',
};

/** With a fixed line height, a rounding error makes iOS shrink fitted text to 4 points. */
const FITTED_TEXT_STYLE = { lineHeight: undefined, includeFontPadding: false };

const getTextClassName = tva({ variants: { variant: VARIANTS, tone: TONES } });

export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  ref?: Ref<NativeText>;
}

/** Follows the system text size up to 200%. Display sizes are already large, and grow to 120%. */
export function Text({
  variant = 'body',
  tone = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={variant in DISPLAY_VARIANTS ? 1.2 : 2}
      className={getTextClassName({ variant, tone, class: className })}
      style={props.adjustsFontSizeToFit ? [FITTED_TEXT_STYLE, style] : style}
      {...props}
    />
  );
}
