import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useQuizStore } from '@/stores/quizStore';
import { BackToPlay } from '../shared/BackToPlay';
import { RunningQuiz } from './RunningQuiz';

export function QuizScreen(): ReactElement {
  const quiz = useQuizStore((state) => state.quiz);
  if (!quiz) return <BackToPlay />;
  return quiz.session.state === 'active' ? <RunningQuiz quiz={quiz} /> : <Redirect href="/results" />;
}
