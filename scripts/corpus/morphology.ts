import { readFileSync } from 'node:fs';
import { DataError } from '../data/table';

/** The part of a word that is neither prefix nor suffix. A compound such as مِمَّا has two. */
export interface Stem {
  /** surah:ayah:word */
  position: string;
  /** surah:ayah */
  verse: string;
  surah: number;
  form: string;
  lemma: string;
  root: string;
  tags: string[];
}

/** The corpus gives pronouns no lemma, so the independent ones get this one. */
const PRONOUN = 'PRON';

/** Reads the Quranic Arabic Corpus in its Arabic-script form: one segment a line. */
export function readStems(file: string): Stem[] {
  const stems: Stem[] = [];
  let previous: string[] = [];
  readFileSync(file, 'utf8')
    .split(/\r?\n/)
    .forEach((line, index) => {
      if (!line.trim()) return;
      const match = /^\ufeff?((\d+):\d+):(\d+):(\d+)\t(.*)\t([NVP])\t(.+)$/.exec(line);
      if (!match)
        throw new DataError(`${file}:${index + 1}: expected surah:ayah:word:segment, form, tag and features`);
      const [, verse, surah, word, segment, form, tag, featureList] = match;
      const features = featureList.split('|');
      // In لَهُمْ the pronoun is the stem, yet it hangs on a preposition; in وَهُمْ it stands by itself.
      const standsAlone = segment === '1' || (previous.includes('PREF') && previous[0] !== 'P');
      previous = features;
      if (features.includes('PREF') || features.includes('SUFF')) return;

      const valueOf = (name: string): string | undefined =>
        features.find((feature) => feature.startsWith(name))?.slice(name.length);
      const lemma =
        valueOf('LEM:')?.normalize('NFC') ?? (features.includes(PRONOUN) && standsAlone && PRONOUN);
      if (!lemma) return;
      stems.push({
        position: `${verse}:${word}`,
        verse,
        surah: Number(surah),
        form,
        lemma,
        root: valueOf('ROOT:') ?? '',
        tags: [tag, ...features],
      });
    });
  return stems;
}
