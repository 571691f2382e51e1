import { isDue, statusOf, type Card, type Cards } from './card';

/** From this many waiting reviews on, the learner is advised to review before taking new words. */
export const LONG_QUEUE = 30;

export interface Reviews {
  /** Due cards that are not mastered, longest overdue first. */
  queue: Card[];
  /** Mastered cards whose 35 days are up, longest overdue first. */
  refresh: Card[];
  /** When the next resting card falls due. */
  nextDueAt: number | null;
}

export function reviewsAt(cards: Cards, now: number): Reviews {
  const due: Card[] = [];
  let nextDueAt: number | null = null;
  for (const card of cards.values()) {
    if (isDue(card, now)) due.push(card);
    else nextDueAt = Math.min(card.dueAt, nextDueAt ?? Infinity);
  }
  due.sort((a, b) => a.dueAt - b.dueAt || a.wordId - b.wordId);
  return {
    queue: due.filter((card) => statusOf(card) !== 'mastered'),
    refresh: due.filter((card) => statusOf(card) === 'mastered'),
    nextDueAt,
  };
}
