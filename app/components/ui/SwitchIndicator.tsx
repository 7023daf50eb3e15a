import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

/** The track and thumb of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={`w-[52px] items-start rounded-full border-2 p-0.5 ${isOn ? 'border-accent bg-accent' : 'border-muted'}`}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={`rounded-full ${isOn ? 'h-6 w-6 bg-onAccent' : 'm-[3px] h-[18px] w-[18px] bg-muted'}`}
        />
      </Animated.View>
    </View>
  );
}
