import { join } from 'node:path';
import { readTable, wholeNumber } from './table';
import type { ListedWord } from './wordList';

export const COUNT_COLUMNS = ['id', 'rank', 'frequency', 'covers', 'surahs'] as const;

export interface CountedWord extends ListedWord {
  rank: number;
  frequency: number;
  /** Words of the running text credited to it. A compound such as مِمَّا counts once, for its first part. */
  covers: number;
  surahs: [surah: number, occurrences: number][];
}

/** The words with their committed counts, most frequent first. */
export function withCounts(words: ListedWord[], dataDir: string): CountedWord[] {
  const rows = new Map(
    readTable(join(dataDir, 'counts.tsv'), COUNT_COLUMNS).map((row) => [wholeNumber(row, 'id'), row]),
  );
  const counted = words.map((word): CountedWord => {
    const row = rows.get(word.id) ?? word.fail('this word has no counts; run npm run data:recount');
    const surahs = row.surahs.split(' ').map((pair) => pair.split(':').map(Number) as [number, number]);
    const frequency = wholeNumber(row, 'frequency');
    if (surahs.reduce((sum, [, occurrences]) => sum + occurrences, 0) !== frequency) {
      row.fail("the surahs' counts do not add up to the frequency; run npm run data:recount");
    }
    return { ...word, rank: wholeNumber(row, 'rank'), frequency, covers: wholeNumber(row, 'covers'), surahs };
  });
  counted.sort((a, b) => a.rank - b.rank);
  counted
    .find((word, index) => word.rank !== index + 1)
    ?.fail('the ranks have a gap here; run npm run data:recount');
  return counted;
}
