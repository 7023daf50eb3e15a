import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppState } from '@/app/hooks/useAppState';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/app/theme/palettes';

import { PaletteScope } from './ThemeContext';

/** Resolves the theme setting and applies it to the app, the window and the system's own controls. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useAppState((state) => state.settings.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
  const palette = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => nativeColorScheme.set(themeSetting), [themeSetting]);
  useEffect(() => {
    void setBackgroundColorAsync(palette.skyTop);
  }, [palette]);

  return (
    <PaletteScope colorScheme={colorScheme} palette={palette}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteScope>
  );
}
