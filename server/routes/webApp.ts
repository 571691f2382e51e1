import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The export names these files by their content. */
const NEVER_CHANGES = /[.-][0-9a-f]{32}\./;

export async function webApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      // Naming Accept here too would make the service worker's cache miss, and the app fail offline.
      response.setHeader('vary', 'accept-encoding');
    },
  });

  // /backup is both a screen and a route of the API. A browser that opens a screen asks for HTML.
  app.addHook('onRequest', async ({ method, url, headers }, reply) => {
    const opensScreen =
      method === 'GET' &&
      headers.accept?.includes('text/html') &&
      !headers.authorization &&
      !/^\/health|^[^?]*\./.test(url);
    if (opensScreen) return reply.sendFile('index.html');
  });
}
