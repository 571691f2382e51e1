import coverage from '../../data/coverage.json';
import surahs from '../../data/surahs.json';
import { wordFiles } from '../../data/wordFiles';
import type { Catalogue } from '../application/ports';
import { lacksMeaning, lexiconOf, type Lexicon } from '../domain/lexicon';
import type { Surah, WordFacts, WordRecord } from '../domain/word';

export function createCatalogue(files = wordFiles): Catalogue {
  const recordsIn = async (lang: string): Promise<WordRecord[]> =>
    (await (files[lang] ?? files.en)()).default as WordRecord[];

  async function load(lang: string): Promise<Lexicon> {
    const [records, facts] = await Promise.all([recordsIn(lang), import('../../data/facts.json')]);
    const english = records.some(lacksMeaning) ? await recordsIn('en') : [];
    return lexiconOf(records, facts.default as WordFacts[], english);
  }

  let current: { lang: string; lexicon: Lexicon } | undefined;
  return {
    surahs: surahs as Surah[],
    wordsCovered: new Map(coverage as [number, number][]),
    async lexiconIn(lang) {
      if (current?.lang !== lang) current = { lang, lexicon: await load(lang) };
      return current.lexicon;
    },
  };
}
