import { readFileSync } from 'node:fs';
import type { Example } from '../../src/core/domain/word';
import type { ListedWord } from './wordList';

interface Chapter {
  id: number;
  name: string;
  transliteration: string;
  verses: { text: string }[];
}

export const CHAPTERS: Chapter[] = JSON.parse(
  readFileSync(require.resolve('quran-json/dist/quran.json'), 'utf8'),
);

/**
 * quran-json is encoded for one particular font, in which these code points stand for the three open
 * tanwīn and the silent-letter ring. A Unicode font would draw other marks for them.
 */
const STAND_INS: Readonly<Record<string, string>> = {
  '\u0657': '\u08f0',
  '\u065e': '\u08f1',
  '\u0656': '\u08f2',
  '\u0652': '\u06df',
};

/** A verse's words, without the section and prostration signs. */
export function verseWords(surah: number, ayah: number): string[] {
  const text = CHAPTERS[surah - 1]?.verses[ayah - 1]?.text ?? '';
  return text
    .replace(/[\u0652\u0656\u0657\u065e]/g, (mark) => STAND_INS[mark])
    .replace(/[۞۩]/g, '')
    .split(' ')
    .filter(Boolean);
}

export function exampleOf({ example, fail }: ListedWord): Example {
  const { surah, ayah, word, from, to } = example;
  const words = verseWords(surah, ayah);
  if (to > words.length) fail(`the example runs past the end of ${surah}:${ayah}`);
  return [
    surah,
    ayah,
    words.slice(from - 1, word - 1).join(' '),
    words[word - 1],
    words.slice(word, to).join(' '),
  ];
}
