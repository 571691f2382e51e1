import * as fc from 'fast-check';
import { anyCards } from '../../../tests/support/arbitraries';
import { cardIn, cardsOf, range } from '../../../tests/support/histories';
import {
  coverage,
  deservesCelebration,
  learnedCount,
  masteredCount,
  sessionScore,
  surahScore,
} from './scores';

const surahOf = (ids) => ({ words: ids.map((id) => [id, 3]) });
const sessionOf = (right, total) => ({
  answers: range(total).map((n) => ({ wordId: 1, chosenWordId: n <= right ? 1 : 2 })),
});

test('acceptance check 6: a surah of 20 words with 5 in box 2 scores 25', () => {
  const cards = cardsOf([...range(5).map((id) => cardIn(2, id)), cardIn(1, 6), cardIn(5, 99)]);
  expect(surahScore(surahOf(range(20)), cards)).toBe(25);
});

test('over any history, scores and totals follow the formulas', () => {
  fc.assert(
    fc.property(anyCards, fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 1 }), (cards, ids) => {
      const boxes = ids.map((id) => cards.get(id)?.box).filter((box) => box !== undefined);
      const expected =
        boxes.length === 0 ? null : Math.round((100 * boxes.filter((box) => box >= 2).length) / ids.length);
      expect(surahScore(surahOf(ids), cards)).toBe(expected);
      expect(learnedCount(cards)).toBe([...cards.values()].filter(({ box }) => box >= 2).length);
      expect(masteredCount(cards)).toBe([...cards.values()].filter(({ box }) => box === 5).length);
    }),
  );
});

test.each([
  [7, 10, 70, true],
  [6, 10, 60, false],
  [16, 23, 70, true],
  [9, 13, 69, false],
  [0, 3, 0, false],
])('%i of %i shows as %i, and the celebration goes by what is shown', (right, total, score, celebrates) => {
  expect([sessionScore(sessionOf(right, total)), deservesCelebration(sessionOf(right, total))]).toEqual([
    score,
    celebrates,
  ]);
});

test('only learned words count towards coverage', () => {
  const covered = new Map([
    [1, 7742.9],
    [2, 5000],
  ]);
  expect(coverage(cardsOf([cardIn(2, 1), cardIn(1, 2)]), covered)).toBeCloseTo(10);
});
