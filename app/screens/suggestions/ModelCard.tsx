import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import type { RecommendationModel } from '@/app/domain/records';
import type { ModelAccuracy } from '@/app/domain/suggestions/accuracy';
import { formatDuration } from '@/app/text/formatQuantity';

import { COVERAGE_SCALE, describeCoverage, getMatchCount } from './describeAccuracy';

const WORDING: Record<RecommendationModel, { title: string; description: string }> = {
  standard: {
    title: 'Standard',
    description: 'One range for the whole day, kept near what’s typical for this age.',
  },
  adaptive: {
    title: 'Own rhythm',
    description: 'Separate ranges for morning and afternoon, free to differ from what’s typical.',
  },
};

function AccuracySummary({ coverage, meanWidthMin }: ModelAccuracy): ReactElement {
  return (
    <View className="pt-2.5">
      <View className="flex-row gap-1.5 pb-2.5">
        {Array.from({ length: COVERAGE_SCALE }, (_, index) => (
          <View
            key={index}
            className={`h-3 flex-1 rounded-full ${index < getMatchCount(coverage) ? 'bg-nap' : 'bg-inset'}`}
          />
        ))}
      </View>
      <Text variant="strong">{describeCoverage(coverage)}</Text>
      <Text variant="caption" tone="muted">
        On average it was {formatDuration(meanWidthMin)} wide
      </Text>
    </View>
  );
}

interface ModelCardProps {
  model: RecommendationModel;
  isInUse: boolean;
  accuracy: ModelAccuracy | null;
}

export function ModelCard({ model, isInUse, accuracy }: ModelCardProps): ReactElement {
  const { title, description } = WORDING[model];
  return (
    <Card accessible className="gap-1 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="figure" className="text-[22px]">
          {title}
        </Text>
        {isInUse && (
          <View className="flex-row items-center gap-1 rounded-full bg-inset px-2.5 py-1">
            <Icon name="checkmark" size={15} color="status" />
            <Text variant="caption" tone="status" className="font-body-bold">
              In use
            </Text>
          </View>
        )}
      </View>
      <Text variant="detail" tone="muted">
        {description}
      </Text>
      {accuracy && <AccuracySummary {...accuracy} />}
    </Card>
  );
}
