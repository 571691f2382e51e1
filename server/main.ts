import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from './app';
import { openDatabase } from './database';
import { readSettings } from './settings';
import { suggestionsCsv } from './suggestionsCsv';

const USAGE = `Usage: quranic-vocabulary-quiz [export-suggestions]

Serves the app and its backend, or prints the stored suggestions as CSV.
Settings: PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY.`;

/** The same from server/main.ts and from the bundle in dist. */
const WEB_ROOT = join(__dirname, '..', 'dist', 'web');

async function serve(): Promise<void> {
  const hasWebApp = existsSync(WEB_ROOT);
  const app = await startServer(readSettings(process.env), hasWebApp ? WEB_ROOT : undefined);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(
    `Serving ${hasWebApp ? 'the app and its backend' : 'the backend'} at http://localhost:${app.port}`,
  );
}

async function exportSuggestions(): Promise<void> {
  const db = await openDatabase(readSettings(process.env));
  process.stdout.write(await suggestionsCsv(db));
  await db.destroy();
}

async function main(command?: string): Promise<void> {
  if (command === undefined) return serve();
  if (command === 'export-suggestions') return exportSuggestions();
  if (command !== '--help') throw new Error(USAGE);
  console.log(USAGE);
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
