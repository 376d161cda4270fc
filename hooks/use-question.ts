import { create } from 'zustand';

interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export const useQuestion = create<Question | null>(() => null);

/** Asks before something is deleted or discarded. */
export function askToConfirm(question: Question): void {
  useQuestion.setState(question, true);
}

export function answerQuestion(confirmed: boolean): void {
  const question = useQuestion.getState();
  useQuestion.setState(null, true);
  if (confirmed) question?.onConfirm();
}
