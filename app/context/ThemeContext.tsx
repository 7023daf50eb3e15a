import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { Palette } from '@/app/theme/palettes';

import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colorScheme: 'light' | 'dark';
  palette: Palette;
}

const ThemeContext = createContext<Theme | null>(null);

/** For SVG and native props. Views take the same colours through class names, such as `bg-card`. */
export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}

/** Applies `palette` to the class names and `useTheme` calls inside it. */
export function PaletteScope({
  colorScheme,
  palette,
  children,
}: Theme & { children: ReactNode }): ReactElement {
  const theme = useMemo(() => ({ colorScheme, palette }), [colorScheme, palette]);
  const variables = useMemo(() => vars({ ...palette }), [palette]);
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
