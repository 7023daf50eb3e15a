import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { ChoiceTiles } from '@/app/components/ui/ChoiceTiles';
import { FieldError } from '@/app/components/ui/FieldError';
import { PillButton } from '@/app/components/ui/PillButton';
import type { Option } from '@/app/components/ui/SegmentedControl';
import { Sheet } from '@/app/components/ui/Sheet';
import { getDurationMin } from '@/app/domain/intervals';
import type { ClosedSession, Ease, Mood } from '@/app/domain/records';
import { useActions } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import { useAppNavigation } from '@/app/screens/routes';
import { formatDuration } from '@/app/text/formatQuantity';
import { formatTimeRange } from '@/app/text/formatTime';
import { EASE_LABELS, MOOD_LABELS } from '@/app/text/labels';

import { useSessionEdit } from '../useSessionEdit';

const EASE_OPTIONS: Option<Ease>[] = [
  { value: 'easy', label: EASE_LABELS.easy, icon: 'leaf-outline' },
  { value: 'effort', label: EASE_LABELS.effort, icon: 'hourglass-outline' },
  { value: 'hard', label: EASE_LABELS.hard, icon: 'cloudy-night-outline' },
];

const MOOD_OPTIONS: Option<Mood>[] = [
  { value: 'calm', label: MOOD_LABELS.calm, icon: 'sunny-outline' },
  { value: 'fussy', label: MOOD_LABELS.fussy, icon: 'rainy-outline' },
];

interface RateSheetProps {
  babyName: string;
  session: ClosedSession;
  onClose(): void;
}

/** Only Skip discards a choice. Leaving the sheet any other way keeps it. */
export function RateSheet({ babyName, session, onClose }: RateSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useActions();
  const save = useSave();
  const { errorMessage, saveEdit } = useSessionEdit(onClose);
  const [ease, setEase] = useState(session.ease);
  const [mood, setMood] = useState(session.mood);
  const times = formatTimeRange(session, useClockFormat());
  const verb = session.kind === 'nap' ? 'napped' : 'slept';

  const writeRatingsAndClose = async (): Promise<void> => {
    if (ease !== session.ease || mood !== session.mood) {
      await actions.updateSession(session, { ease, mood });
    }
    onClose();
  };
  const saveRatings = (): Promise<void> => save(writeRatingsAndClose);
  const correctTimes = (): Promise<void> =>
    save(async () => {
      await writeRatingsAndClose();
      navigation.navigate('EditSession', { sessionId: session.id });
    });

  return (
    <Sheet
      title={`${babyName} ${verb} ${formatDuration(getDurationMin(session))}`}
      onClose={saveRatings}
    >
      <View className="flex-row flex-wrap gap-2">
        <PillButton
          icon="pencil"
          label={times}
          spokenLabel={`${times}. Correct the times`}
          onPress={correctTimes}
        />
        <PillButton
          variant="link"
          icon="arrow-undo"
          label="Still asleep"
          onPress={() => saveEdit(() => actions.reopenSession(session))}
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <ChoiceTiles
        label="Falling asleep"
        options={EASE_OPTIONS}
        value={ease}
        onChange={(value) => setEase(value === ease ? null : value)}
      />
      <ChoiceTiles
        label="Woke up"
        options={MOOD_OPTIONS}
        value={mood}
        onChange={(value) => setMood(value === mood ? null : value)}
      />
      <View className="flex-row gap-2.5 pt-1.5">
        <Button variant="secondary" label="Skip" onPress={onClose} className="flex-1" />
        <Button label="Save" onPress={saveRatings} className="flex-[2]" />
      </View>
    </Sheet>
  );
}
