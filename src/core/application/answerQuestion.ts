import { dayOf } from '../domain/calendar';
import { afterAnswer, type Card } from '../domain/card';
import type { Session } from '../domain/session';
import type { Device } from './ports';
import type { Quiz } from './startQuiz';

export interface Outcome {
  session: Session;
  card: Card;
}

/** What picking a word for the first unanswered question leads to. The last answer finishes the session. */
export function judgeAnswer(
  device: Device,
  { session, questions, cardsBefore }: Quiz,
  chosenWordId: number,
): Outcome {
  const now = device.now();
  const wordId = questions[session.answers.length].word.id;
  const answers = [
    ...session.answers,
    { id: device.newId(), wordId, chosenWordId, answeredAt: now, day: dayOf(now) },
  ];
  const ending = answers.length === questions.length ? ({ state: 'finished', endedAt: now } as const) : {};
  return {
    session: { ...session, answers, ...ending },
    card: afterAnswer(cardsBefore.get(wordId), wordId, chosenWordId === wordId, now),
  };
}

export const saveAnswer = ({ progress }: Device, { session, card }: Outcome): Promise<void> =>
  progress.addAnswer(session, card);
