import { isOpenBeyondLimit } from '@/app/domain/openSession';
import type { BabyLog } from '@/app/domain/records';
import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import { estimateMorningRange } from '@/app/domain/suggestions/recommendation';
import type { Instant } from '@/app/domain/time';
import { describeGuidance, type GuidanceText } from '@/app/text/describeGuidance';
import { formatMinuteRange } from '@/app/text/formatDurationRange';
import type { ClockFormat } from '@/app/text/formatTime';

export interface HandoffGuidanceText extends Omit<GuidanceText, 'basis'> {
  subheading?: string;
  /** The state for a message, which is read later and so holds no countdown. */
  messageText: string;
}

/** Home's wording, except that a baby who is awake always has a range. */
export function describeHandoffGuidance(
  log: BabyLog,
  now: Instant,
  clockFormat: ClockFormat,
): HandoffGuidanceText {
  const state = getGuidanceState(log, now);
  const { basis, ...text } = describeGuidance(state, { now, clockFormat });
  switch (state.type) {
    case 'asleep': {
      if (!isOpenBeyondLimit(state.session, now)) return { ...text, messageText: text.headline };
      const hint = 'The end of this sleep may not have been logged';
      return { ...text, hint, messageText: `${text.headline}, ${text.value} ago. ${hint}.` };
    }
    case 'nightWaking': {
      const label = 'First nap';
      const value = formatMinuteRange(estimateMorningRange(log, state.lastWake));
      const hint = 'after the morning wake';
      const subheading = `Night waking · ${text.value} slept so far`;
      const messageText = `${subheading}\n${label}: ${value} ${hint}`;
      return { ...text, subheading, label, value, hint, messageText };
    }
    case 'noRecentWake':
      return { ...text, messageText: `${text.label}: ${text.value} ${text.hint}` };
    default:
      return {
        ...text,
        messageText: `${text.label}: ${text.value}${state.phase === 'passed' ? ' (passed)' : ''}`,
      };
  }
}
