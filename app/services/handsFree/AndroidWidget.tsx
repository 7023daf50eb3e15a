import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Palette } from '@/app/theme/palettes';
import { getWidgetTheme, WIDGET_ARTWORK_SIZES as SIZES } from '@/app/theme/widgetTheme';

import { describeWidget } from './describeWidget';
import type { WidgetSnapshot } from './nativeTypes';

// The library calls these components as plain functions: they can use no hooks and no fragments.

const MIN_WIDE_LAYOUT_WIDTH = 280;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;
const BOTTOM_RIGHT = { ...FILL, alignItems: 'flex-end', justifyContent: 'flex-end' } as const;

interface AndroidWidgetProps {
  snapshot: WidgetSnapshot;
  /** In density-independent pixels. */
  width: number;
  colorScheme: 'light' | 'dark';
}

function TextLine({ text, style }: { text: string; style: TextWidgetStyle }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontFamily: 'Nunito_600SemiBold', fontSize: 12, ...style }}
    />
  );
}

interface EntryTextProps {
  snapshot: WidgetSnapshot;
  colors: Record<keyof Palette, HexColor>;
  isWide: boolean;
}

function EntryText({ snapshot, colors, isWide }: EntryTextProps): ReactElement {
  const [entry] = snapshot.entries;
  const muted = { color: colors.muted };
  const bold = { fontFamily: 'Nunito_800ExtraBold' };
  const titleMargin = isWide ? 0 : SIZES.smallMoon;
  return (
    <FlexWidget style={{ ...FILL, padding: 14, paddingRight: isWide ? SIZES.textInset : 14 }}>
      <TextLine
        text={snapshot.title}
        style={{ ...bold, fontSize: 16, color: colors.foreground, marginRight: titleMargin }}
      />
      <TextLine text={entry.headline} style={muted} />
      <FlexWidget style={{ flex: 1 }} />
      <TextLine
        text={entry.label.toUpperCase()}
        style={{ ...bold, ...muted, fontSize: 11, letterSpacing: 0.8 }}
      />
      <TextWidget
        text={entry.value}
        maxLines={1}
        // Android fits text only inside a view of a fixed size.
        style={{
          width: 'match_parent',
          height: isWide ? 36 : 28,
          fontFamily: 'Fraunces_600SemiBold',
          fontSize: isWide ? 28 : 22,
          adjustsFontSizeToFit: true,
          color: colors.accentText,
        }}
      />
      <TextLine text={entry.hint} style={muted} />
      {snapshot.syncNote !== null && (
        <TextLine text={snapshot.syncNote} style={{ ...muted, fontSize: 11 }} />
      )}
    </FlexWidget>
  );
}

export function AndroidWidget({ snapshot, width, colorScheme }: AndroidWidgetProps): ReactElement {
  const { palette, moon, clouds } = getWidgetTheme(snapshot.entries[0].scene, colorScheme);
  const colors = palette as EntryTextProps['colors'];
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH;
  const moonSize = isWide ? SIZES.largeMoon : SIZES.smallMoon;
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.url }}
      accessibilityLabel={describeWidget(snapshot)}
      style={{
        ...FILL,
        borderRadius: 24,
        overflow: 'hidden',
        backgroundGradient: {
          from: colors.skyTop,
          to: colors.skyBottom,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      <FlexWidget
        style={
          isWide
            ? { ...BOTTOM_RIGHT, paddingRight: 8, paddingBottom: 20 }
            : { ...FILL, alignItems: 'flex-end', padding: 8 }
        }
      >
        <ImageWidget image={moon} imageWidth={moonSize} imageHeight={moonSize} />
      </FlexWidget>
      {isWide && (
        <FlexWidget style={BOTTOM_RIGHT}>
          <ImageWidget
            image={clouds}
            imageWidth={SIZES.cloudsWidth}
            imageHeight={SIZES.cloudsHeight}
          />
        </FlexWidget>
      )}
      <EntryText snapshot={snapshot} colors={colors} isWide={isWide} />
    </OverlapWidget>
  );
}
