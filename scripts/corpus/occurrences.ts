import { join } from 'node:path';
import { readTable, wholeNumber } from '../data/table';
import type { ListedWord } from '../data/wordList';
import type { Stem } from './morphology';

export interface Occurrence extends Stem {
  wordId: number;
}

const lettersOf = (form: string): string =>
  form.replace(/[\u0640\u064b-\u065f\u0670\u06d6-\u06ed]/g, '').replaceAll('ٱ', 'ا');

/** The ways to pick out some of a lemma's stems, narrowest first. The empty one takes all that are left. */
const SELECTORS: Readonly<Record<string, (stem: Stem, value: string) => boolean>> = {
  at: (stem, position) => stem.position === position,
  form: (stem, form) => lettersOf(stem.form) === lettersOf(form),
  tag: (stem, tag) => stem.tags.includes(tag),
  '': () => true,
};

/** Assigns the corpus's stems to our words by the corrections in lemmas.tsv. The id 0 means "not taught". */
export function occurrencesOf(stems: Stem[], words: ListedWord[], dataDir: string): Occurrence[] {
  const ids = new Set([0, ...words.map((word) => word.id)]);
  const rules = readTable(join(dataDir, 'lemmas.tsv'), ['lemma', 'root', 'only', 'id']).map((row) => {
    const [selector, values = ''] = row.only.split('=');
    const matches = SELECTORS[selector] ?? row.fail('only must be empty, or start with at=, form= or tag=');
    const wordId = wholeNumber(row, 'id');
    if (!ids.has(wordId)) row.fail(`no word has the id ${wordId}`);
    const takes = (stem: Stem): boolean => values.split(',').some((value) => matches(stem, value));
    return { row, wordId, takes, order: Object.keys(SELECTORS).indexOf(selector) };
  });

  const byLemma = new Map<string, typeof rules>();
  for (const rule of rules.sort((a, b) => a.order - b.order)) {
    const key = `${rule.row.lemma} ${rule.row.root}`;
    byLemma.set(key, [...(byLemma.get(key) ?? []), rule]);
  }
  const unused = new Set(rules);
  const occurrences = stems.flatMap((stem) => {
    const rule = byLemma.get(`${stem.lemma} ${stem.root}`)?.find(({ takes }) => takes(stem));
    if (rule) unused.delete(rule);
    return rule?.wordId ? [{ ...stem, wordId: rule.wordId }] : [];
  });
  for (const { row } of unused) row.fail('this row matches nothing in the corpus');
  return occurrences;
}

export function groupByWord(occurrences: Occurrence[]): (wordId: number) => Occurrence[] {
  const groups: Occurrence[][] = [];
  for (const occurrence of occurrences) (groups[occurrence.wordId] ??= []).push(occurrence);
  return (wordId) => groups[wordId] ?? [];
}

/** The distinct values, commonest first, each with its count. */
export function tally<Value>(values: Value[]): [Value, number][] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]);
}
