import type { ReactElement } from 'react';

import { PaletteScope, useTheme } from '@/app/context/ThemeContext';
import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useNow } from '@/app/hooks/useNow';
import type { ScreenProps } from '@/app/screens/routes';
import { DIM_PALETTE, type Palette } from '@/app/theme/palettes';

import { FeedForm } from './FeedForm';

/** A full-width gold button would light the room, so its fill and its text swap brightness. */
const NIGHT_PALETTE: Palette = {
  ...DIM_PALETTE,
  accent: DIM_PALETTE.inset,
  onAccent: DIM_PALETTE.accentText,
};

export function FeedLogScreen({ route }: ScreenProps<'FeedLog'>): ReactElement {
  const { colorScheme, palette } = useTheme();
  const log = useFormLog();
  const now = useNow();
  const { type, defaultKind } = getGuidanceState(log, now);
  const isDim = colorScheme === 'dark' && (type === 'asleep' || defaultKind === 'night');
  return (
    <PaletteScope colorScheme={colorScheme} palette={isDim ? NIGHT_PALETTE : palette}>
      <FeedForm log={log} params={route.params} now={now} />
    </PaletteScope>
  );
}
