import { router } from 'expo-router';
import type { QuizRequest } from '@/src/core/domain/wordChoice';
import { beginQuiz } from '@/stores/quizStore';

export async function openQuiz(request: QuizRequest): Promise<void> {
  if (await beginQuiz(request)) router.push('/quiz');
}
