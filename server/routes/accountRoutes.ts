import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  deleteAccountSchema,
  signInSchema,
  signUpSchema,
  type Credentials,
} from '../../src/contract/schemas';
import { checkPassword, createAccount, deleteAccount } from '../accounts';
import type { Database } from '../database';
import { addressOf, limitOf, perAddress } from '../rateLimits';
import { bodyOf, Refusal } from '../refusal';
import { issueToken, revokeToken, signedIn } from '../tokens';

export function accountRoutes(app: FastifyInstance, db: Database): void {
  // The tight limit is for one address, so that a stranger's guesses do not lock the owner out.
  const guessesFromAddress = limitOf(10);
  const guessesFromAnywhere = limitOf(100);

  /** A guess is counted before it is checked, so that parallel ones cannot slip through, and refunded if right. */
  async function guess(request: FastifyRequest, credentials: Credentials): Promise<string | undefined> {
    const pair = `${addressOf(request)} ${credentials.email}`;
    await guessesFromAddress.spend(pair);
    await guessesFromAnywhere.spend(credentials.email);
    const accountId = await checkPassword(db, credentials);
    if (accountId)
      await Promise.all([guessesFromAddress.refund(pair), guessesFromAnywhere.refund(credentials.email)]);
    return accountId;
  }

  app.post('/auth/signup', { onRequest: perAddress(200) }, async (request, reply) => {
    const accountId = await createAccount(db, bodyOf(signUpSchema, request));
    if (!accountId) throw new Refusal('email_taken', 'This e-mail already has an account.');
    return reply.status(201).send(await issueToken(db, accountId));
  });

  app.post('/auth/signin', { onRequest: perAddress(400) }, async (request) => {
    const accountId = await guess(request, bodyOf(signInSchema, request));
    if (!accountId) throw new Refusal('wrong_credentials', 'Wrong e-mail or password.');
    return issueToken(db, accountId);
  });

  app.post('/auth/signout', { onRequest: signedIn(db) }, async (request, reply) => {
    await revokeToken(db, request);
    return reply.status(204).send();
  });

  app.delete('/account', { onRequest: signedIn(db) }, async (request, reply) => {
    const accountId = await guess(request, {
      ...bodyOf(deleteAccountSchema, request),
      email: request.caller.email,
    });
    if (!accountId) throw new Refusal('wrong_password', 'Wrong password.');
    await deleteAccount(db, accountId);
    return reply.status(204).send();
  });
}
