import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import fastify from 'fastify';
import { sql } from 'kysely';
import { openDatabase } from './database';
import { Refusal, replyWithError } from './refusal';
import { accountRoutes } from './routes/accountRoutes';
import { backupRoutes } from './routes/backupRoutes';
import { suggestionRoutes } from './routes/suggestionRoutes';
import { webApp } from './routes/webApp';
import type { Settings } from './settings';

const SMALL_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

/** Starts the backend, and serves the web app beside it if there is one. Requests are never logged. */
export async function startServer(settings: Settings, webRoot?: string): Promise<RunningServer> {
  const app = fastify({
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
  });
  const db = await openDatabase(settings);
  app.addHook('onClose', () => db.destroy());
  app.addHook(
    'onRequest',
    async (_request, reply) =>
      void reply.headers({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'DENY' }),
  );
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });

  // Any origin may call: the only credential is a bearer token, which a browser never adds by itself.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  if (webRoot) await webApp(app, webRoot);

  app.get('/health', async () => {
    await sql`SELECT 1`.execute(db);
    return { status: 'ok' };
  });
  accountRoutes(app, db);
  backupRoutes(app, db);
  suggestionRoutes(app, db);

  await app.listen({ port: settings.PORT, host: settings.HOST });
  return { port: (app.server.address() as AddressInfo).port, close: () => app.close() };
}
