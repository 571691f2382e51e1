import type { FastifyInstance } from 'fastify';
import { suggestionSchema } from '../../src/contract/schemas';
import type { Database } from '../database';
import { perAddress } from '../rateLimits';
import { bodyOf } from '../refusal';

/** Stores the six fields that were sent and nothing else: no token, address or time of arrival. */
export function suggestionRoutes(app: FastifyInstance, db: Database): void {
  app.post('/suggestions', { onRequest: perAddress(200) }, async (request, reply) => {
    const { wordId, createdAt, ...rest } = bodyOf(suggestionSchema, request);
    await db
      .insertInto('suggestions')
      .values({ ...rest, word_id: wordId, created_at: createdAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    return reply.status(204).send();
  });
}
