import type { ReactElement } from 'react';
import { Circle, Rect, Svg } from 'react-native-svg';

import { getSpanRect } from '@/app/components/chart/getSpanRect';
import { useTheme } from '@/app/context/ThemeContext';
import { clipIntervals, type Interval } from '@/app/domain/intervals';
import { clampValue } from '@/app/domain/statistics';
import { type Instant, setMinuteOfDay } from '@/app/domain/time';
import { findOverlaps, getMergedSession } from '@/app/domain/timeline/overlaps';
import { getFraction, getSpan } from '@/app/domain/timeline/spans';
import type { TimelineDay } from '@/app/domain/timeline/timelineDay';
import { shiftSession } from '@/app/domain/travel';

import { BAR_HEIGHT, BLOCKS, FEED_MARK, TRACK, WINDOW_MARK } from './barGeometry';
import { isToday } from '../describeTimeline';

const GRID_HOURS = [6, 12, 18];
const OVERLAP_OUTLINE = { y: TRACK.y - 1, height: TRACK.height + 2, rx: 6 };
const NOW_LINE = { y: TRACK.y - 4, width: 2, height: TRACK.height + 8, rx: 1 };

export interface BarProps {
  day: TimelineDay;
  currentWindow: Interval | null;
  now: Instant;
  width: number;
}

export function BarDrawing({ day, currentWindow, now, width }: BarProps): ReactElement {
  const { palette } = useTheme();
  const { period } = day;
  const currentWindows = clipIntervals(currentWindow ? [currentWindow] : [], period);
  const overlaps = clipIntervals(
    findOverlaps([day]).map(getMergedSession).map(shiftSession),
    period,
  );
  const getX = (instant: Instant, margin: number): number =>
    clampValue(getFraction(instant, period) * width, margin, width - margin);

  return (
    <Svg width={width} height={BAR_HEIGHT}>
      <Rect {...TRACK} width={width} fill={palette.inset} />
      {GRID_HOURS.map((hour) => (
        <Rect
          key={hour}
          x={getX(setMinuteOfDay(period.start, hour * 60), 0)}
          y={TRACK.y}
          width={1}
          height={TRACK.height}
          fill={palette.divider}
        />
      ))}
      {currentWindows.map((window) => (
        <Rect
          key={window.start}
          {...getSpanRect(BLOCKS.nap, getSpan(window, period), width)}
          fill={palette.accent}
          fillOpacity={0.25}
          stroke={palette.accentText}
          strokeDasharray="3 2"
        />
      ))}
      {/* Behind the blocks, or it would hide a short sleep that has just ended. */}
      {isToday(day, now) && <Rect {...NOW_LINE} x={getX(now, 1) - 1} fill={palette.foreground} />}
      {day.blocks.map(({ session, ...interval }) => (
        <Rect
          key={session.id}
          {...getSpanRect(BLOCKS[session.kind], getSpan(interval, period), width)}
          fill={palette[session.kind]}
          fillOpacity={session.end === null ? 0.45 : 1}
          stroke={palette[session.kind]}
          strokeWidth={session.end === null ? 1.5 : 0}
        />
      ))}
      {overlaps.map((overlap, index) => (
        <Rect
          key={index}
          {...getSpanRect(OVERLAP_OUTLINE, getSpan(overlap, period), width)}
          fill="none"
          stroke={palette.foreground}
          strokeWidth={1.5}
        />
      ))}
      {[...day.suggestedWindows, ...currentWindows].map((window, index) => (
        <Rect
          key={index}
          {...getSpanRect(WINDOW_MARK, getSpan(window, period), width)}
          fill={palette.accentText}
        />
      ))}
      {day.feeds.map((feed) => (
        <Circle
          key={feed.id}
          {...FEED_MARK}
          cx={getX(feed.time, FEED_MARK.r)}
          fill={palette.feed}
        />
      ))}
    </Svg>
  );
}
