import { create } from 'zustand';

export interface Choice<Answer> {
  answer: Answer;
  label: string;
  destructive?: boolean;
}

export interface Question<Answer> {
  title: string;
  message: string;
  /** The first is the main one. */
  choices: Choice<Answer>[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  /** Null cancels. */
  settle: (index: number | null) => void;
}

export const useOpenQuestion = create<OpenQuestion | null>(() => null);

/** Shows a dialog, and gives the chosen answer, or null if the user cancels. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | null> {
  useOpenQuestion.getState()?.settle(null);
  return new Promise(resolve => {
    const settle = (index: number | null): void => {
      useOpenQuestion.setState(null, true);
      resolve(index === null ? null : (question.choices[index]?.answer ?? null));
    };
    useOpenQuestion.setState({ ...question, settle }, true);
  });
}

export async function confirm({
  label,
  destructive,
  ...question
}: Omit<Question<true>, 'choices'> & Omit<Choice<true>, 'answer'>): Promise<boolean> {
  return (await ask({ ...question, choices: [{ answer: true, label, destructive }] })) ?? false;
}
