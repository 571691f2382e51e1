import { writeFileSync } from 'node:fs';
import { runCommand } from './cli';
import { countTable } from './corpus/countTable';
import { readStems } from './corpus/morphology';
import { occurrencesOf } from './corpus/occurrences';
import { DataError } from './data/table';
import { readWordList } from './data/wordList';

void runCommand(() => {
  const corpusFile = process.argv[2];
  if (!corpusFile) throw new DataError('Usage: npm run data:recount -- <morphology file>');
  const words = readWordList('data');
  writeFileSync('data/counts.tsv', countTable(occurrencesOf(readStems(corpusFile), words, 'data'), words));
  console.log(`Counted ${words.length} words into data/counts.tsv.`);
});
