import '@/app/theme/global.css';

import { App } from '@/app/App';
import { DIM_PALETTE } from '@/app/theme/palettes';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { startPreview } from './preview/startPreview';

const runtimePromise = startPreview(new URLSearchParams(window.location.search));

function PreviewApp(): ReactElement {
  return <App runtime={use(runtimePromise)} />;
}

/** Holds the app at a phone's width in a wide browser window. */
function PreviewFrame(): ReactElement {
  return (
    <View style={styles.window}>
      <View style={styles.phone}>
        <Suspense>
          <PreviewApp />
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: DIM_PALETTE.skyTop },
  phone: { flex: 1, width: '100%', maxWidth: 480, overflow: 'hidden' },
});

registerRootComponent(PreviewFrame);
