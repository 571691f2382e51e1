import { create } from 'zustand';
import { judgeAnswer, saveAnswer, type Outcome } from '@/src/core/application/answerQuestion';
import { startQuiz, type Quiz } from '@/src/core/application/startQuiz';
import type { QuizRequest } from '@/src/core/domain/wordChoice';
import { device } from '@/src/core/infrastructure/wiring';
import { dismissNotice, orNotify } from './noticeStore';
import { useProfileStore } from './profileStore';
import { useProgressStore } from './progressStore';

export type { Quiz };

interface QuizState {
  /** Its session holds the answers that the learner has moved on from. */
  quiz: Quiz | null;
  /** Set from the tap on an option until Next. */
  outcome: Outcome | null;
}

export const useQuizStore = create<QuizState>(() => ({ quiz: null, outcome: null }));

const { getState, setState } = useQuizStore;
let isStarting = false;
/** Whether the current outcome has been written. */
let written = Promise.resolve(true);

const isRunning = (quiz: Quiz | null): quiz is Quiz => quiz?.session.state === 'active';

/** Resolves to whether there is a quiz to show. A second tap while one starts or runs begins no other. */
export async function beginQuiz(request: QuizRequest): Promise<boolean> {
  if (isStarting || isRunning(getState().quiz)) return !isStarting;
  isStarting = true;
  await orNotify('load_failed', async () => {
    const quiz = await startQuiz(
      device,
      request,
      useProfileStore.getState().profile,
      useProgressStore.getState().cards,
    );
    if (quiz) setState({ quiz, outcome: null });
  });
  isStarting = false;
  return isRunning(getState().quiz);
}

const write = (outcome: Outcome): Promise<boolean> =>
  orNotify('save_failed', async () => {
    await saveAnswer(device, outcome);
    useProgressStore.setState(({ cards }) => ({
      cards: new Map(cards).set(outcome.card.wordId, outcome.card),
    }));
    dismissNotice();
  });

/** Waits for the current answer's write, and tries it again if it failed. */
function ensureWritten(outcome: Outcome): Promise<boolean> {
  written = written.then((succeeded) => succeeded || write(outcome));
  return written;
}

/** Locks the question at once. Only the first pick counts. */
export function pick(position: number): void {
  const { quiz, outcome: earlier } = getState();
  if (!isRunning(quiz) || earlier) return;
  const { options } = quiz.questions[quiz.session.answers.length];
  const outcome = judgeAnswer(device, quiz, options[position].word.id);
  setState({ outcome });
  written = write(outcome);
}

/** Moves on by one question, once the answer is safe. */
export async function goOn(): Promise<void> {
  const { quiz, outcome } = getState();
  if (!quiz || !outcome || !(await ensureWritten(outcome)) || getState().outcome !== outcome) return;
  setState({ quiz: { ...quiz, session: outcome.session }, outcome: null });
}

export const forgetQuiz = (): void => setState({ quiz: null, outcome: null });

/** Always leaves. If a write fails the learner is told, and the next launch closes the session. */
export async function quitQuiz(): Promise<void> {
  const { outcome } = getState();
  if (outcome) await ensureWritten(outcome);
  await orNotify('save_failed', () => device.progress.abandonSessions());
  forgetQuiz();
}
