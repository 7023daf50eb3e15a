import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import { MINUTE_MS } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useTickingClock } from '@/app/hooks/useNow';
import { getSelectedLog } from '@/app/store/selectors';
import { DARK_PALETTE, DIM_PALETTE, LIGHT_PALETTE } from '@/app/theme/palettes';

import { PaletteScope } from './ThemeContext';

function useIsNightOrAsleep(): boolean {
  const log = useAppState(getSelectedLog);
  const now = useTickingClock(MINUTE_MS);
  if (!log) return false;
  const { type, defaultKind } = getGuidanceState(log, now);
  return type === 'asleep' || defaultKind === 'night';
}

/** Resolves the theme setting and applies it to the app, the window and the system's own controls. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useAppState((state) => state.settings.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
  const darkPalette = useIsNightOrAsleep() ? DIM_PALETTE : DARK_PALETTE;
  const palette = colorScheme === 'dark' ? darkPalette : LIGHT_PALETTE;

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
