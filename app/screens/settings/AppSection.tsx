import type { ReactElement } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import type { Option } from '@/app/components/ui/SegmentedControl';
import type { AmountUnit } from '@/app/domain/amounts';
import type { Settings, ThemeSetting } from '@/app/domain/settings';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useAmountUnit } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import { useAppNavigation } from '@/app/screens/routes';

import { ChoiceRow } from './ChoiceRow';

const THEME_OPTIONS: Option<ThemeSetting>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

const UNIT_OPTIONS: Option<AmountUnit>[] = [
  { value: 'ml', label: 'Millilitres', icon: 'water-outline' },
  { value: 'oz', label: 'US fluid ounces', icon: 'beaker-outline' },
];

export function AppSection(): ReactElement {
  const { navigate } = useAppNavigation();
  const actions = useActions();
  const save = useSave();
  const theme = useAppState((state) => state.settings.theme);
  const amountUnit = useAmountUnit();
  const saveSettings = (patch: Partial<Settings>): Promise<void> =>
    save(() => actions.updateSettings(patch));

  return (
    <ListSection title="App">
      <ChoiceRow
        icon="contrast"
        label="Theme"
        prompt="Colours"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => saveSettings({ theme: value })}
      />
      <ChoiceRow
        icon="water"
        label="Units"
        prompt="Feed amounts"
        options={UNIT_OPTIONS}
        value={amountUnit}
        onChange={(value) => saveSettings({ amountUnit: value })}
      />
      <LinkRow icon="mic" label="Voice and widgets" onPress={() => navigate('Shortcuts')} />
      <LinkRow icon="pulse" label="Suggestions" onPress={() => navigate('Suggestions')} />
      <LinkRow icon="sparkles" label="How it works" onPress={() => navigate('HowItWorks')} />
    </ListSection>
  );
}
