import { join } from 'node:path';
import { WORD_CLASSES, type WordClass } from '../../src/core/domain/word';
import { headwordFault } from './headword';
import { readTable, wholeNumber } from './table';

export interface ListedWord {
  id: number;
  arabic: string;
  transliteration: string;
  root: string | null;
  wordClass: WordClass;
  /** Word numbers within the verse, from 1: the word itself, and the phrase's first and last. */
  example: { surah: number; ayah: number; word: number; from: number; to: number };
  fail(cause: string): never;
}

const COLUMNS = ['id', 'arabic', 'transliteration', 'root', 'class', 'example'] as const;

export function readWordList(dataDir: string): ListedWord[] {
  const taken = new Set<number | string>();
  return readTable(join(dataDir, 'words.tsv'), COLUMNS).map((row) => {
    const id = wholeNumber(row, 'id');
    for (const key of [id, row.arabic]) {
      if (taken.has(key)) row.fail(`${key} is listed twice`);
      taken.add(key);
    }
    const fault = headwordFault(row.arabic);
    if (fault) row.fail(`the headword ${row.arabic} ${fault}`);
    if (!/^[\p{Script=Latin}ʾʿ -]+$/u.test(row.transliteration))
      row.fail('the transliteration must be in Latin letters');
    if (!/^([\u0621-\u064a]{2,5})?$/.test(row.root))
      row.fail('the root must be Arabic letters without vowels, or empty');
    const wordClass =
      WORD_CLASSES.find((name) => name === row.class.toLowerCase()) ??
      row.fail(`the class "${row.class}" is not one of ${WORD_CLASSES.join(', ')}`);
    const position =
      /^(\d+):(\d+):(\d+)\/(\d+)-(\d+)$/.exec(row.example) ??
      row.fail('the example must read surah:ayah:word/from-to');
    const [surah, ayah, word, from, to] = position.slice(1).map(Number);
    if (from < 1 || word < from || word > to) row.fail("the example's phrase does not hold its word");
    const { arabic, transliteration, fail } = row;
    return {
      id,
      arabic,
      transliteration,
      root: row.root || null,
      wordClass,
      example: { surah, ayah, word, from, to },
      fail,
    };
  });
}
