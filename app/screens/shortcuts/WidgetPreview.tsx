import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { SkyBackground } from '@/app/components/artwork/SkyBackground';
import { PaletteScope, useTheme } from '@/app/context/ThemeContext';
import { describeWidget } from '@/app/services/handsFree/describeWidget';
import type { WidgetSnapshot } from '@/app/services/handsFree/nativeTypes';
import { getWidgetTheme, WIDGET_ARTWORK_SIZES as SIZES } from '@/app/theme/widgetTheme';

import { PreviewText } from './PreviewText';

interface WidgetPreviewProps {
  snapshot: WidgetSnapshot;
  isWide: boolean;
}

/** A likeness of the Home Screen widget, drawn from the snapshot that the real one gets. */
export function WidgetPreview({ snapshot, isWide }: WidgetPreviewProps): ReactElement {
  const { colorScheme } = useTheme();
  const [entry] = snapshot.entries;
  const { palette, moon, clouds } = getWidgetTheme(entry.scene, colorScheme);
  const moonSize = isWide ? SIZES.largeMoon : SIZES.smallMoon;
  // The real widgets shrink a long value until it fits.
  const valueSize = Math.min(isWide ? 28 : 22, (isWide ? 330 : 235) / entry.value.length);

  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview. ${describeWidget(snapshot)}`}
      className={`h-[158px] overflow-hidden rounded-card ${isWide ? 'w-full max-w-[338px]' : 'w-[158px]'}`}
    >
      <PaletteScope colorScheme={colorScheme} palette={palette}>
        <SkyBackground />
        <View className={`absolute right-2 ${isWide ? 'bottom-5' : 'top-2'}`}>
          <Image source={moon} style={{ width: moonSize, height: moonSize }} />
        </View>
        {isWide && (
          <View className="absolute bottom-0 right-0">
            <Image
              source={clouds}
              style={{ width: SIZES.cloudsWidth, height: SIZES.cloudsHeight }}
            />
          </View>
        )}
        <View className="flex-1 p-3.5" style={isWide ? { paddingRight: SIZES.textInset } : null}>
          <PreviewText variant="heading" className={`text-[16px] ${isWide ? '' : 'mr-8'}`}>
            {snapshot.title}
          </PreviewText>
          <PreviewText tone="muted">{entry.headline}</PreviewText>
          <View className="flex-1" />
          <PreviewText variant="label" tone="muted" className="text-[11px]">
            {entry.label}
          </PreviewText>
          <PreviewText
            variant="figure"
            tone="accentText"
            adjustsFontSizeToFit
            style={{ fontSize: valueSize }}
          >
            {entry.value}
          </PreviewText>
          <PreviewText tone="muted">{entry.hint}</PreviewText>
          {snapshot.syncNote !== null && (
            <PreviewText tone="muted" className="text-[11px] leading-[15px]">
              {snapshot.syncNote}
            </PreviewText>
          )}
        </View>
      </PaletteScope>
    </View>
  );
}
