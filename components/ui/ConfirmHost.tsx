import type { ReactElement } from 'react';

import { answerQuestion, useQuestion } from '@/hooks/use-question';

import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `askToConfirm` put. */
export function ConfirmHost(): ReactElement | null {
  const question = useQuestion();
  if (!question) return null;
  return (
    <Sheet
      destructive
      title={question.title}
      confirmLabel={question.confirmLabel}
      cancelLabel={question.cancelLabel}
      onConfirm={() => answerQuestion(true)}
      onCancel={() => answerQuestion(false)}
    >
      <Text color="muted">{question.text}</Text>
    </Sheet>
  );
}
