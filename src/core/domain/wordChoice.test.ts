import * as fc from 'fast-check';
import { anyCards } from '../../../tests/support/arbitraries';
import { cardIn, cardsOf, NOW, range } from '../../../tests/support/histories';
import { DAY } from './card';
import { reviewsAt } from './reviews';
import { chooseWords } from './wordChoice';

// Ranks run against ids, so that a mix-up of the two shows.
const words = range(60)
  .reverse()
  .map((id) => ({ id }));
const lexicon = { words, byId: new Map(words.map((word) => [word.id, word])) };
const idsFor = (request, cards, length = 10) =>
  chooseWords(request, lexicon, cards, length, NOW).map(({ id }) => id);
const surah = (ids) => ({ mode: 'surah', surah: { words: ids.map((id) => [id, 1]) } });

test('new words are the most frequent ones never answered', () => {
  expect(idsFor({ mode: 'new' }, cardsOf([cardIn(0, 59)]), 3)).toEqual([60, 58, 57]);
});

test('a review serves the queue, longest overdue first, and then mastered cards, which the queue leaves out', () => {
  const cards = cardsOf([
    cardIn(5, 1, NOW - 90 * DAY),
    cardIn(1, 2, NOW - 2 * DAY),
    cardIn(0, 3, NOW - 3 * DAY),
    cardIn(5, 4),
    cardIn(2, 5),
  ]);
  expect(idsFor({ mode: 'review' }, cards)).toEqual([3, 2, 1]);
  expect(reviewsAt(cards, NOW)).toMatchObject({
    queue: [{ wordId: 3 }, { wordId: 2 }],
    refresh: [{ wordId: 1 }],
    nextDueAt: NOW + 3 * DAY,
  });
});

test('a surah takes due words, then new ones by rank, then the rest by lowest box and longest unseen', () => {
  const cards = cardsOf([
    cardIn(5, 1, NOW - 40 * DAY),
    cardIn(3, 2),
    cardIn(2, 3),
    cardIn(2, 4, NOW - DAY),
    cardIn(0, 9, NOW - DAY),
  ]);
  expect(idsFor(surah([1, 2, 3, 4, 5, 6]), cards)).toEqual([1, 6, 5, 4, 3, 2]);
});

test('each mistake is asked once', () => {
  expect(idsFor({ mode: 'mistakes', wordIds: [4, 9, 4] }, new Map())).toEqual([4, 9]);
});

test('after any history a surah quiz is as full as it can be, and a review asks exactly what is due', () => {
  fc.assert(
    fc.property(
      anyCards,
      fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 25 }),
      (cards, ids) => {
        const asked = idsFor(surah(ids), cards);
        expect(new Set(asked).size).toBe(Math.min(10, ids.length));
        expect(ids).toEqual(expect.arrayContaining(asked));
        const due = [...cards.values()].filter(({ dueAt }) => dueAt <= NOW).map(({ wordId }) => wordId);
        expect(idsFor({ mode: 'review' }, cards, 60).sort()).toEqual(due.sort());
      },
    ),
  );
});
