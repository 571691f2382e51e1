import type { Option, Question } from '../src/core/domain/questions';

const lengthsOf = ({ options }: Question): number[] => options.map((option) => option.meaning.length);

/** Ways to answer without knowing any Arabic. Each names the options among which it then guesses. */
const STRATEGIES: Record<string, (question: Question, option: Option, position: number) => boolean> = {
  shortest: (question, { meaning }) => meaning.length === Math.min(...lengthsOf(question)),
  longest: (question, { meaning }) => meaning.length === Math.max(...lengthsOf(question)),
  sameClass: ({ word }, option) => option.word.wordClass === word.wordClass,
  oddClass: ({ options }, { word }) =>
    options.filter((other) => other.word.wordClass === word.wordClass).length === 1,
  ...Object.fromEntries(
    [0, 1, 2, 3].map((place) => [
      `position${place + 1}`,
      (_question: Question, _option: Option, position: number) => position === place,
    ]),
  ),
};

/** The expected score of each strategy, in percent. */
export function blindScores(questions: Question[]): Record<string, number> {
  const scores = Object.entries(STRATEGIES).map(([name, considers]) => {
    const chances = questions.map((question) => {
      const considered = question.options.filter((option, position) => considers(question, option, position));
      const guessed = considered.length > 0 ? considered : question.options;
      return guessed.some((option) => option.word === question.word) ? 1 / guessed.length : 0;
    });
    return [name, (100 * chances.reduce((sum, chance) => sum + chance)) / chances.length];
  });
  return Object.fromEntries(scores);
}
