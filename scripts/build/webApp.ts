import { readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportApp } from '../expo';
import { filesIn } from './files';

/** Play waits for the Quranic font, so the browser fetches it alongside the script. */
async function preloadFont(folder: string): Promise<void> {
  const font = filesIn(folder).find((file) => file.includes('ScheherazadeNew')) as string;
  const link = `<link rel="preload" as="font" crossorigin href="/${relative(folder, font).replaceAll(sep, '/')}">`;
  const page = join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${link}</head>`));
}

/** Caches every file at the first visit. The defaults would skip the wasm, large files and fonts from node_modules. */
async function addServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

export async function buildWebApp(folder: string): Promise<void> {
  await exportApp(['web'], folder);
  await preloadFont(folder);
  await addServiceWorker(folder);
  await Promise.all(
    filesIn(folder)
      .filter((file) => !file.endsWith('.png'))
      .map(compress),
  );
}
