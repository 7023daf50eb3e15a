import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSheetLayers } from '@/app/context/SheetContext';
import { PaletteScope, useTheme } from '@/app/context/ThemeContext';

import { ToastHost } from './ToastHost';

/**
 * Draws the open sheets and the toast. A native modal holds the screen reader's focus. All sheets
 * share one, because iOS stops taking touches when two modals open side by side or close together.
 */
export function OverlayHost(): ReactElement {
  const theme = useTheme();
  const layers = useSheetLayers();
  const topLayer = layers.at(-1);

  if (!topLayer) return <ToastHost />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={topLayer.onBack}
    >
      <GestureHandlerRootView>
        <PaletteScope {...theme}>
          {layers.map((layer) => (
            <View key={layer.id} aria-hidden={layer !== topLayer} className="absolute inset-0">
              {layer.content}
            </View>
          ))}
          <ToastHost />
        </PaletteScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
