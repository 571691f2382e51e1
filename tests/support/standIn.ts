import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PAYLOAD_BYTES } from '../../src/contract/limits';
import * as schemas from '../../src/contract/schemas';

const refuse = (status, code, message = code) => [status, { code, message }];

/** The backend in memory. Set `delay` (ms), `drops` or `answers` (a status) on the result to stage a fault. */
export async function startStandIn() {
  const accounts = new Map();
  const tokens = new Map();

  function tokenFor(account, status) {
    const token = randomUUID();
    tokens.set(token, account);
    return [status, { token }];
  }

  const routes = {
    'GET /health': { run: () => [200, { status: 'ok' }] },
    'POST /auth/signup': {
      schema: schemas.signUpSchema,
      run: (body) =>
        accounts.has(body.email)
          ? refuse(409, 'email_taken')
          : tokenFor(accounts.set(body.email, body).get(body.email), 201),
    },
    'POST /auth/signin': {
      schema: schemas.signInSchema,
      run: ({ email, password }) =>
        accounts.get(email)?.password === password
          ? tokenFor(accounts.get(email), 200)
          : refuse(401, 'wrong_credentials'),
    },
    'POST /auth/signout': { isPrivate: true, run: (_body, _account, token) => tokens.delete(token) && [204] },
    'DELETE /account': {
      isPrivate: true,
      schema: schemas.deleteAccountSchema,
      run: ({ password }, account) =>
        password === account.password
          ? accounts.delete(account.email) && [204]
          : refuse(403, 'wrong_password'),
    },
    'GET /backup': {
      isPrivate: true,
      run: (_body, { backup }) => (backup ? [200, backup] : refuse(404, 'no_backup')),
    },
    'PUT /backup': {
      isPrivate: true,
      schema: schemas.backupSchema,
      run(record, account) {
        if (Buffer.byteLength(record.payload) > MAX_PAYLOAD_BYTES) return refuse(413, 'too_large');
        if (record.schemaVersion < account.backup?.schemaVersion) return refuse(409, 'newer_backup');
        account.backup = record;
        return [204];
      },
    },
    'POST /suggestions': { schema: schemas.suggestionSchema, run: () => [204] },
  };

  function handle({ method, url, headers }, raw) {
    if (standIn.answers) return refuse(standIn.answers, 'staged', 'A staged refusal.');
    const route = routes[`${method} ${url}`];
    if (!route) return refuse(404, 'not_found');
    const token = headers.authorization?.replace('Bearer ', '');
    const account = tokens.get(token);
    if (route.isPrivate && (!account || accounts.get(account.email) !== account))
      return refuse(401, 'unauthorized');
    try {
      return route.run(route.schema?.parse(JSON.parse(raw)), account, token);
    } catch (error) {
      return refuse(400, 'invalid_request', error.message);
    }
  }

  const server = createServer(async (request, response) => {
    const raw = await text(request);
    standIn.requests.push({ line: `${request.method} ${request.url}`, headers: request.headers, raw });
    if (standIn.drops) return request.socket.destroy();
    const [status, body] = handle(request, raw);
    await sleep(standIn.delay);
    response.writeHead(status, { 'content-type': 'application/json' }).end(body && JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${server.address().port}`,
    delay: 0,
    drops: false,
    answers: undefined,
    requests: [],
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return standIn;
}
