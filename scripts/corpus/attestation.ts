import { fold, isUnspaced } from '../../src/core/domain/text';
import { indexVerses, runsOf, wordsIn, type Evidence } from './evidence';

const PIECE_LENGTH = 4;
const MIN_SHARE_OF_VERSES = 1 / 5;
/** "Far above its rate elsewhere". */
const MIN_LIFT = 3;
/** One verse proves nothing about a rare word, unless it is the word's only verse. */
const MIN_VERSES = 2;

/** Older Malayalam text spells its final consonants with a joiner, where ours has one character. */
const CHILLUS: Readonly<Record<string, string>> = { ണ: 'ൺ', ന: 'ൻ', ര: 'ർ', ല: 'ൽ', ള: 'ൾ' };
const OLD_CHILLU = /([ണനരലള])\u0d4d\u200d/g;

/** A meaning's pieces: four letters, a whole shorter word, or one or two Chinese or Japanese characters. */
function piecesOf(text: string, shortest = PIECE_LENGTH): string[] {
  return wordsIn(
    fold(text.replace(OLD_CHILLU, (_, letter: string) => CHILLUS[letter])).normalize('NFC'),
  ).flatMap((word) => {
    if (isUnspaced(word)) return [...runsOf(word, 1), ...runsOf(word, 2)];
    const sizes = [2, 3, PIECE_LENGTH].filter((size) => size >= shortest);
    return [...(word.length < PIECE_LENGTH ? [word] : []), ...sizes.flatMap((size) => runsOf(word, size))];
  });
}

/** Whether the published translation uses a piece of a meaning where the word occurs, and rarely elsewhere. */
export function attestation({ verses, versesOf }: Evidence): (wordId: number, meaning: string) => boolean {
  // Verses are indexed by shorter runs too, so that a short meaning is found inside an inflected form.
  const index = indexVerses(verses, (text) => piecesOf(text, 2));
  return (wordId, meaning) => {
    const own = versesOf(wordId);
    return piecesOf(meaning).some((piece) => {
      const holders = index.get(piece);
      if (!holders || own.length === 0) return false;
      const hits = own.filter((verse) => holders.has(verse)).length;
      const rateElsewhere = (holders.size - hits) / (verses.size - own.length);
      return (
        hits >= Math.min(MIN_VERSES, own.length) &&
        hits / own.length >= Math.max(MIN_SHARE_OF_VERSES, MIN_LIFT * rateElsewhere)
      );
    });
  };
}
