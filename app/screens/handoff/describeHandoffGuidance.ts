import { isOpenBeyondLimit } from '@/app/domain/openSession';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import { describeGuidance, type GuidanceText } from '@/app/text/describeGuidance';
import { formatMinuteRange } from '@/app/text/formatDurationRange';
import type { ClockFormat } from '@/app/text/formatTime';

export interface HandoffGuidanceText extends Omit<GuidanceText, 'basis'> {
  /** The same for a message, which is read later and so holds no countdown. */
  messageLine: string;
}

/** Home's wording, except that a baby who is awake always has a range. */
export function describeHandoffGuidance(
  state: GuidanceState,
  now: Instant,
  clockFormat: ClockFormat,
): HandoffGuidanceText {
  const { basis, ...text } = describeGuidance(state, { now, clockFormat });
  switch (state.type) {
    case 'asleep': {
      if (!isOpenBeyondLimit(state.session, now)) return { ...text, messageLine: text.headline };
      const hint = 'The end of this sleep may not have been logged';
      return { ...text, hint, messageLine: `${text.headline}, ${text.value} ago. ${hint}.` };
    }
    case 'nightWaking': {
      const label = 'First nap';
      const value = formatMinuteRange(state.recommendation.range);
      const hint = 'after the morning wake';
      const headline = `${text.headline}, after ${text.value} of sleep tonight`;
      return { headline, label, value, hint, messageLine: `${label}: ${value} ${hint}` };
    }
    case 'noRecentWake':
      return { ...text, messageLine: `${text.label}: ${text.value} ${text.hint}` };
    default:
      return {
        ...text,
        messageLine: `${text.label}: ${text.value}${state.phase === 'passed' ? ' (passed)' : ''}`,
      };
  }
}
