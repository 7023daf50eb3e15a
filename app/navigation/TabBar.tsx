import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import type { TabRoutes } from '@/app/screens/routes';

const TAB_ICONS = {
  Home: 'moon',
  Timeline: 'reorder-four',
  Insights: 'stats-chart',
  Settings: 'settings',
} as const;

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the buttons of a `tabbar` as tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      {...BAR_ROLE_PROPS}
      collapsable={false}
      className="flex-row bg-sheet"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accentText' : 'muted';
        const icon = TAB_ICONS[name as keyof TabRoutes];
        return (
          <Pressable
            key={key}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="h-[52px] flex-1 items-center justify-center pt-1"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={tone} />
            <Text
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              className="font-body-extrabold text-[12px] leading-[16px]"
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
