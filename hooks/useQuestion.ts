import { useShallow } from 'zustand/react/shallow';
import type { Question } from '@/src/core/domain/questions';
import { useQuizStore } from '@/stores/quizStore';

/**
 * The question on the screen. Each part of the quiz follows the store by itself, so that a tap redraws only
 * what it changes. Only for components inside a running quiz.
 */
export const useQuestion = (): { question: Question; index: number; total: number } =>
  useQuizStore(
    useShallow(({ quiz }) => {
      const index = quiz?.session.answers.length ?? 0;
      return { question: quiz?.questions[index] as Question, index, total: quiz?.questions.length ?? 0 };
    }),
  );

/** The word whose meaning was picked, once the question is locked. */
export const useChosenId = (): number | undefined =>
  useQuizStore(({ outcome }) => outcome?.session.answers.at(-1)?.chosenWordId);
