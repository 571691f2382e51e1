import { build } from 'esbuild';
import { buildWebApp } from './build/webApp';
import { runCommand } from './cli';

void runCommand(async () => {
  await buildWebApp('dist/web');
  await build({
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server.js',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  });
});
