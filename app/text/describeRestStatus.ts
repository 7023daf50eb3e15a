import type { RestStatus, RestStatusType } from '@/app/domain/restStatus';

import { formatHourRange } from './formatDurationRange';
import { formatDuration } from './formatQuantity';

interface RestStatusText {
  label: string;
  explanation: string;
  /** Sleep in the last 24 hours, such as `13 h 20 m`. */
  total: string;
  /** Such as `12–15 h`. */
  typicalRange: string;
  /** The source of the range, and that many babies sleep outside it. */
  footnote: string;
}

const WORDING: Record<RestStatusType, Pick<RestStatusText, 'label' | 'explanation'>> = {
  restingWell: {
    label: 'Resting well',
    explanation: 'The sleep logged in the last 24 hours reaches the typical range for this age.',
  },
  belowTypical: {
    label: 'A bit less than typical',
    explanation:
      'The sleep logged in the last 24 hours is under the typical range for this age. Days vary, and any sleep that wasn’t logged isn’t counted.',
  },
  shortHistory: {
    label: 'Not enough data',
    explanation: 'The status appears 24 hours after the first sleep you log.',
  },
  openBeyondLimit: {
    label: 'Not enough data',
    explanation:
      'A sleep has been running for over 16 hours. The status returns once it has an end time.',
  },
  unloggedGap: {
    label: 'Not enough data',
    explanation:
      'For over 8 of the last 24 hours nothing is logged, so this total may leave some sleep out.',
  },
};

export function describeRestStatus(status: RestStatus): RestStatusText {
  return {
    ...WORDING[status.type],
    // Rounding up would show a total that reaches the range beside "A bit less than typical".
    total: formatDuration(Math.floor(status.totalMin)),
    typicalRange: formatHourRange(status.typicalRange),
    footnote:
      'Many babies sleep more or less than this range, which comes from the National Sleep Foundation (2015).',
  };
}
