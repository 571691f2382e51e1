import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useQuizStore } from '@/stores/quizStore';
import { BackToPlay } from '../shared/BackToPlay';
import { RunningQuiz } from './RunningQuiz';

export function QuizScreen(): ReactElement {
  const state = useQuizStore(({ quiz }) => quiz?.session.state);
  if (!state) return <BackToPlay />;
  return state === 'active' ? <RunningQuiz /> : <Redirect href="/results" />;
}
