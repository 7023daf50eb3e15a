import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LinkRow, SwitchRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { Notice } from '@/app/components/Notice';
import { StackScreen } from '@/app/components/StackScreen';
import { Text } from '@/app/components/ui/Text';
import { RECOMMENDATION_MODELS } from '@/app/domain/records';
import { computeRecentAccuracy } from '@/app/domain/suggestions/accuracy';
import { computeRecommendation, getReferenceTime } from '@/app/domain/suggestions/recommendation';
import { useActions } from '@/app/hooks/useAppState';
import { useNow } from '@/app/hooks/useNow';
import { useSave } from '@/app/hooks/useSave';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useAppNavigation } from '@/app/screens/routes';

import { describeAccuracyBasis } from './describeAccuracy';
import { ModelCard } from './ModelCard';

export function SuggestionsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { updateBaby } = useActions();
  const save = useSave();
  const log = useSelectedLog();
  const now = useNow();
  // The replay covers both models, so the switch does not need to repeat it.
  const [accuracy] = useState(() => computeRecentAccuracy(log, now));

  const { baby } = log;
  const modelInUse = computeRecommendation(log, getReferenceTime(log, now)).model;

  function setIsAdaptive(isAdaptive: boolean): void {
    const recommendationModel = isAdaptive ? 'adaptive' : 'standard';
    void save(() => updateBaby(baby.id, { recommendationModel }));
  }

  return (
    <StackScreen title="Suggestions">
      <ListSection>
        <SwitchRow
          label="Follow your baby’s own rhythm"
          description="Fits the range to the time of day"
          isOn={baby.recommendationModel === 'adaptive'}
          onChange={setIsAdaptive}
        />
      </ListSection>
      {modelInUse !== baby.recommendationModel && (
        <Notice
          icon="hourglass-outline"
          message={`Napling uses the standard range until it has seen a few more of ${baby.name}’s naps.`}
        />
      )}
      <View className="gap-2.5">
        {RECOMMENDATION_MODELS.map((model) => (
          <ModelCard
            key={model}
            model={model}
            isInUse={model === modelInUse}
            accuracy={accuracy.byModel?.[model] ?? null}
          />
        ))}
        <Text variant="caption" tone="muted" className="px-1">
          {describeAccuracyBasis(accuracy, baby.name)}
        </Text>
      </View>
      <ListSection>
        <LinkRow
          icon="sparkles"
          label="How it works"
          onPress={() => navigate('HowItWorks', undefined, { pop: true })}
        />
      </ListSection>
    </StackScreen>
  );
}
