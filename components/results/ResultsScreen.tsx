import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useQuizStore } from '@/stores/quizStore';
import { BackToPlay } from '../shared/BackToPlay';
import { FinishedQuiz } from './FinishedQuiz';

export function ResultsScreen(): ReactElement {
  const quiz = useQuizStore((state) => state.quiz);
  if (!quiz) return <BackToPlay />;
  return quiz.session.state === 'active' ? <Redirect href="/quiz" /> : <FinishedQuiz quiz={quiz} />;
}
