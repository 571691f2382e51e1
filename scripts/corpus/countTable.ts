import { COUNT_COLUMNS } from '../data/counts';
import type { ListedWord } from '../data/wordList';
import { groupByWord, tally, type Occurrence } from './occurrences';

const LAST_JUZ_STARTS_AT = 78;

/** The text of counts.tsv. Equally frequent words are ranked by their count in the last juz, then by id. */
export function countTable(occurrences: Occurrence[], words: ListedWord[]): string {
  const occurrencesOfWord = groupByWord(occurrences);
  const firstOfItsWord = groupByWord(
    occurrences.filter(({ position }, index) => position !== occurrences[index - 1]?.position),
  );
  const counts = words.map(({ id, example, fail }) => {
    const own = occurrencesOfWord(id);
    const examplePosition = `${example.surah}:${example.ayah}:${example.word}`;
    if (!own.some(({ position }) => position === examplePosition))
      fail(`the corpus has another word at ${examplePosition}`);
    return {
      id,
      frequency: own.length,
      inLastJuz: own.filter(({ surah }) => surah >= LAST_JUZ_STARTS_AT).length,
      surahs: tally(own.map(({ surah }) => surah)).sort((a, b) => a[0] - b[0]),
    };
  });
  const rows = counts
    .sort((a, b) => b.frequency - a.frequency || b.inLastJuz - a.inLastJuz || a.id - b.id)
    .map(({ id, frequency, surahs }, index) => [
      id,
      index + 1,
      frequency,
      firstOfItsWord(id).length,
      surahs.map((pair) => pair.join(':')).join(' '),
    ]);
  return [COUNT_COLUMNS, ...rows].map((row) => `${row.join('\t')}\n`).join('');
}
