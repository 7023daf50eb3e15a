import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { CloudBank } from '@/app/components/artwork/CloudBank';
import { Text } from '@/app/components/ui/Text';
import type { SleepKind } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { useLayoutSize } from '@/app/hooks/useLayoutSize';
import { formatShortName } from '@/app/text/formatShortName';

import { ElapsedTimer } from './ElapsedTimer';
import { ToggleMoon } from './ToggleMoon';

const MIN_HEIGHT_SHARE = 0.4;
const MOON_MARGIN = { horizontal: 48, vertical: 6 };
const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 120 };

interface SessionToggleButtonProps {
  babyName: string;
  kind: SleepKind;
  /** The open session's start. Null while the baby is awake. */
  sessionStart: Instant | null;
  isCrescent: boolean;
  onPress(): void;
}

/** The moon. The whole area around it is the target, so a thumb cannot miss. */
export function SessionToggleButton({
  babyName,
  kind,
  sessionStart,
  isCrescent,
  onPress,
}: SessionToggleButtonProps): ReactElement {
  const minHeight = Math.ceil(useWindowDimensions().height * MIN_HEIGHT_SHARE);
  const [{ width, height }, onLayout] = useLayoutSize();
  const diameter = Math.min(width - MOON_MARGIN.horizontal, height - MOON_MARGIN.vertical);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const isAsleep = sessionStart !== null;
  const label = isAsleep ? 'End sleep' : `Start ${kind}`;
  const hint = `Tap when ${formatShortName(babyName)} ${isAsleep ? 'wakes' : 'falls asleep'}`;

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      onLayout={onLayout}
      className="grow basis-0 items-center justify-end outline-none"
      style={{ minHeight }}
    >
      <CloudBank layer="back" />
      {diameter > 0 && (
        <Animated.View style={[{ width: diameter, height: diameter }, scaleStyle]}>
          <ToggleMoon diameter={diameter} isCrescent={isCrescent} isAwake={!isAsleep} />
          <View
            className="absolute inset-x-[15%] items-center"
            style={{ top: isAsleep ? '35%' : '44%' }}
          >
            {isAsleep && <ElapsedTimer start={sessionStart} />}
            <Text
              variant={isAsleep ? 'figure' : 'title'}
              tone={isCrescent ? 'accent' : 'onAccent'}
              allowFontScaling={false}
              style={!isAsleep && { fontSize: diameter / 8, lineHeight: diameter / 6.5 }}
            >
              {label}
            </Text>
            <Text
              variant="detail"
              tone={isCrescent ? 'onMoonShadow' : 'onAccent'}
              numberOfLines={2}
              allowFontScaling={false}
              className="text-center font-body-bold opacity-90"
            >
              {hint}
            </Text>
          </View>
        </Animated.View>
      )}
      <CloudBank layer="front" />
    </Pressable>
  );
}
