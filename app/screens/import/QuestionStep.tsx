import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { Button } from '@/app/components/ui/Button';
import type { ImportAnswers } from '@/app/import/previewImport';

import { describeQuestion, type Question } from './describeQuestion';
import { StepFrame } from './StepFrame';

interface QuestionStepProps {
  question: Question;
  babyName: string;
  onAnswer(answer: ImportAnswers): void;
  onCancel(): void;
}

export function QuestionStep({
  question,
  babyName,
  onAnswer,
  onCancel,
}: QuestionStepProps): ReactElement {
  const { title, message, choices } = describeQuestion(question, babyName);
  const icon = question.type === 'childQuestion' ? 'happy' : 'calendar';
  return (
    <StepFrame
      announcement={title}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <EmptyState isMoonAwake title={title} message={message} />
      <ListSection>
        {choices.map(({ label, description, answer }) => (
          <LinkRow
            key={answer.childName ?? answer.dateOrder}
            icon={icon}
            label={label}
            description={description}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </ListSection>
    </StepFrame>
  );
}
