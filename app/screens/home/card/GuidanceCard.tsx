import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { HeroFigure } from '@/app/components/HeroFigure';
import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import { computeDayStrip } from '@/app/domain/dayStrip';
import type { BabyLog, SleepKind } from '@/app/domain/records';
import { getRestStatus } from '@/app/domain/restStatus';
import { computeDayForecast } from '@/app/domain/suggestions/dayForecast';
import { getSuggestedWindow } from '@/app/domain/suggestions/guidanceQueries';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import { useClockFormat } from '@/app/hooks/useFormats';
import { describeGuidance } from '@/app/text/describeGuidance';

import { DayStripChart } from './DayStripChart';
import { ForecastSheet } from './ForecastSheet';
import { RestStatusButton } from './RestStatusButton';

interface GuidanceCardProps {
  log: BabyLog;
  guidance: GuidanceState;
  kind: SleepKind;
  now: Instant;
  hasDayStrip: boolean;
  footer: ReactNode;
}

export function GuidanceCard({
  log,
  guidance,
  kind,
  now,
  hasDayStrip,
  footer,
}: GuidanceCardProps): ReactElement {
  const [isForecastOpen, setForecastOpen] = useState(false);
  const text = describeGuidance(guidance, { now, clockFormat: useClockFormat(), kind });
  const hint = text.basis === null ? text.hint : `${text.hint} · ${text.basis}`;
  const forecast = computeDayForecast(log, now);
  const hasForecast = forecast.length > 0;
  const suggestedWindow = getSuggestedWindow(guidance, kind);

  const body = (
    <View className="pb-3">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="label" tone="muted">
          {text.label}
        </Text>
        {hasForecast && (
          <View className="flex-row items-center">
            <Text variant="caption" tone="accentText">
              Rest of today
            </Text>
            <Icon name="chevron-forward" size={14} color="accentText" />
          </View>
        )}
      </View>
      <HeroFigure value={text.value} />
      <Text variant="detail" tone="muted">
        {hint}
      </Text>
      {hasDayStrip && (
        <DayStripChart
          strip={computeDayStrip(log, { guidance, suggestedWindow, forecast, now })}
          now={now}
        />
      )}
    </View>
  );

  return (
    <Card className="px-4 pt-1">
      <View className="flex-row items-center gap-1">
        <Text role="heading" variant="heading" className="flex-1 text-[16px] leading-[22px]">
          {text.headline}
        </Text>
        <RestStatusButton status={getRestStatus(log, now)} />
      </View>
      {hasForecast ? (
        <Pressable
          aria-label={`${text.label} ${text.value}. ${hint}. Show the rest of today`}
          onPress={() => setForecastOpen(true)}
        >
          {body}
        </Pressable>
      ) : (
        body
      )}
      {footer}
      {isForecastOpen && (
        <ForecastSheet current={text} forecast={forecast} onClose={() => setForecastOpen(false)} />
      )}
    </Card>
  );
}
