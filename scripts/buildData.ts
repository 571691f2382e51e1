import { mkdirSync, writeFileSync } from 'node:fs';
import { runCommand } from './cli';
import { generate } from './data/generate';

void runCommand(() => {
  const files = generate('data');
  mkdirSync('src/data/words', { recursive: true });
  for (const [path, text] of files) writeFileSync(`src/data/${path}`, text);
});
