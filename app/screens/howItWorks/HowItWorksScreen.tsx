import type { ReactElement } from 'react';

import { ExplanationRow } from '@/app/components/ExplanationRow';
import { ListSection } from '@/app/components/ListSection';
import { Notice } from '@/app/components/Notice';
import { StackScreen } from '@/app/components/StackScreen';
import { PillButton } from '@/app/components/ui/PillButton';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useAppNavigation } from '@/app/screens/routes';

import { CurrentRangeCard } from './CurrentRangeCard';
import { explainSuggestions } from './explainSuggestions';
import { NarrowingIllustration } from './NarrowingIllustration';

export function HowItWorksScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const log = useSelectedLog();
  const explanation = explainSuggestions(log, useNow(), useClockFormat());
  return (
    <StackScreen title="How it works">
      <CurrentRangeCard name={log.baby.name} explanation={explanation} />
      {explanation.clampText !== null && (
        <Notice
          icon="resize-outline"
          title="Kept near the typical range"
          message={explanation.clampText}
        >
          {log.baby.recommendationModel === 'standard' && (
            <PillButton
              label="Suggestion settings"
              onPress={() => navigate('Suggestions', undefined, { pop: true })}
            />
          )}
        </Notice>
      )}
      <ListSection title="Where it comes from">
        <ExplanationRow icon="calendar" title="It starts with age" text={explanation.ageText} />
        <ExplanationRow
          icon="partly-sunny"
          title="It learns from each nap"
          text={explanation.learningText}
        />
        <ExplanationRow
          icon="contract"
          title="Similar days narrow it"
          text="When days vary, it widens to make room. Both are ordinary."
        >
          <NarrowingIllustration />
        </ExplanationRow>
        <ExplanationRow
          icon="leaf"
          title="Ease and mood fine-tune it"
          text="A nap that came easily after a calm wake counts a little more. Both questions are optional."
        />
        <ExplanationRow
          icon="moon"
          title="Bedtime has its own range"
          text={explanation.bedtimeText}
        />
      </ListSection>
      <Notice
        icon="heart-outline"
        title="You know your baby best"
        message="Napling is neither sleep training nor medical advice. It describes what you log, and works out every suggestion on this phone."
      />
    </StackScreen>
  );
}
