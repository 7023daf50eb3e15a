import { buildBaby, buildBabyLog, parseTime } from '@/test/builders';
import { buildNapsWithGaps, buildRegularDays } from '@/test/schedules';

import { explainSuggestions } from '../explainSuggestions';

const NEWBORN = { birthDate: '2026-12-01' };

function getExplanation(sessions, babyOverrides) {
  const log = buildBabyLog({ baby: buildBaby(babyOverrides), sessions });
  return explainSuggestions(log, parseTime('10:30'), '24h');
}

test('says when the age is adjusted', () => {
  expect(getExplanation([], { premature: true, gestationalWeeks: 32 }).ageText).toBe(
    'Babies of Mila’s adjusted age, counted from the due date, are typically awake for 60–90 min before a nap.',
  );
});

test('names the usual bedtime', () => {
  expect(getExplanation(buildRegularDays(3)).bedtimeText).toContain('around 19:30');
});

test('has no clamp note for a range inside its bounds', () => {
  expect(getExplanation(buildNapsWithGaps([90, 90, 90], '10:00')).clampText).toBeNull();
});

test('says when the clamp moved the range', () => {
  expect(getExplanation(buildNapsWithGaps(Array(20).fill(100), '10:00'), NEWBORN).clampText).toBe(
    'At this age Napling keeps its range within 32–78 min. Mila’s times reach beyond that, which is common, so the range has moved to fit.',
  );
});

test('says when the clamp sets the whole range', () => {
  const { clampText } = getExplanation(buildNapsWithGaps([20, 200, 20, 200], '10:00'), NEWBORN);
  expect(clampText).toContain('those limits set the whole range');
});

describe('with the adaptive model', () => {
  const sessions = buildNapsWithGaps([80, 85, 5, 90, 95, 100], '10:00');
  const explanation = getExplanation(sessions, { recommendationModel: 'adaptive' });

  test('plots only the gaps that the model uses', () => {
    expect(explanation.gapsMin).toEqual([80, 85, 90, 95, 100]);
  });

  test('mentions the time of day', () => {
    expect(explanation.learningText).toContain('wakes at the same time of day');
  });
});
