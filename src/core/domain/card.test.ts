import * as fc from 'fast-check';
import { cardIn, NOW } from '../../../tests/support/histories';
import { afterAnswer, isDue, isLearned, statusOf } from './card';

const MINUTES = 60_000;
const HOURS = 60 * MINUTES;
const SPEC_INTERVALS = [10 * MINUTES, 24 * HOURS, 72 * HOURS, 168 * HOURS, 384 * HOURS, 840 * HOURS];

test('over any history, the box is the run of right answers up to 5, and all else follows from it', () => {
  const answer = fc.tuple(fc.nat(5).map(Boolean), fc.nat(1000 * HOURS));
  fc.assert(
    fc.property(fc.array(answer, { minLength: 1, maxLength: 40, size: 'max' }), (answers) => {
      let card;
      let now = NOW;
      for (const [isRight, wait] of answers) card = afterAnswer(card, 7, isRight, (now += wait));
      const verdicts = answers.map(([isRight]) => isRight);
      const box = Math.min(5, verdicts.length - 1 - verdicts.lastIndexOf(false));
      const correctCount = verdicts.filter(Boolean).length;
      expect(card).toEqual({
        wordId: 7,
        box,
        dueAt: now + SPEC_INTERVALS[box],
        correctCount,
        wrongCount: verdicts.length - correctCount,
        lastSeenAt: now,
      });
      expect(statusOf(card)).toBe(box === 5 ? 'mastered' : 'learning');
      expect(isLearned(card)).toBe(box >= 2);
      expect([isDue(card, now), isDue(card, card.dueAt - 1), isDue(card, card.dueAt)]).toEqual([
        false,
        false,
        true,
      ]);
    }),
  );
});

test('a word that was never answered is new', () => {
  expect([statusOf(undefined), isLearned(undefined)]).toEqual(['new', false]);
});

test.each([0, 1, 2, 3, 4, 5])(
  'in box %i, a card set under a clock that ran ahead is due, but a small correction changes nothing',
  (box) => {
    expect(isDue(cardIn(box, 1), NOW - 24 * HOURS)).toBe(true);
    expect(isDue(cardIn(box, 1), NOW - 5 * MINUTES)).toBe(false);
  },
);
