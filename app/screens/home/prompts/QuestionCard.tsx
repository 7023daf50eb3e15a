import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { FieldError } from '@/app/components/ui/FieldError';
import { Text } from '@/app/components/ui/Text';

interface QuestionCardProps {
  question: string;
  message: string;
  errorMessage: string | undefined;
  /** The answers. */
  children: ReactNode;
}

/** Replaces the guidance while the open session is in doubt. */
export function QuestionCard({
  question,
  message,
  errorMessage,
  children,
}: QuestionCardProps): ReactElement {
  return (
    <Card className="gap-2.5 px-4 py-3">
      <View>
        <Text role="heading" variant="figure" tone="accentText">
          {question}
        </Text>
        <Text variant="detail" tone="muted">
          {message}
        </Text>
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </Card>
  );
}
