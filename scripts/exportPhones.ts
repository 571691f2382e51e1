import { statSync } from 'node:fs';
import { filesIn } from './build/files';
import { runCommand } from './cli';
import { exportApp } from './expo';

const FOLDER = 'dist/phones';

void runCommand(async () => {
  // Hermes's compiler has no build for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await exportApp(['ios', 'android'], FOLDER, ...(hasCompiler ? [] : ['--no-bytecode']));
  for (const bundle of filesIn(`${FOLDER}/_expo`))
    console.log(`${bundle}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB`);
});
