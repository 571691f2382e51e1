import type { FastifyInstance } from 'fastify';
import { MAX_PAYLOAD_BYTES } from '../../src/contract/limits';
import { backupSchema, type BackupRecord } from '../../src/contract/schemas';
import type { Database } from '../database';
import { bodyOf, Refusal } from '../refusal';
import { signedIn } from '../tokens';

/** The payload is JSON inside JSON, so escaping its quotes can double it. */
const BODY_LIMIT = 2 * MAX_PAYLOAD_BYTES + 1024;

export function backupRoutes(app: FastifyInstance, db: Database): void {
  app.put('/backup', { onRequest: signedIn(db), bodyLimit: BODY_LIMIT }, async (request, reply) => {
    const { schemaVersion, createdAt, payload } = bodyOf(backupSchema, request);
    if (Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES)
      throw new Refusal('too_large', `payload is larger than ${MAX_PAYLOAD_BYTES} bytes.`);
    const written = await db
      .insertInto('backups')
      .values({
        account_id: request.caller.id,
        schema_version: schemaVersion,
        created_at: createdAt,
        payload,
      })
      .onConflict((conflict) =>
        conflict
          .column('account_id')
          .doUpdateSet(({ ref }) => ({
            schema_version: ref('excluded.schema_version'),
            created_at: ref('excluded.created_at'),
            payload: ref('excluded.payload'),
          }))
          .where('backups.schema_version', '<=', schemaVersion),
      )
      .returning('account_id')
      .executeTakeFirst();
    if (!written)
      throw new Refusal('newer_backup', 'The stored backup was written by a newer version of the app.');
    return reply.status(204).send();
  });

  app.get('/backup', { onRequest: signedIn(db) }, async (request, reply): Promise<BackupRecord> => {
    const record = await db
      .selectFrom('backups')
      .select(['schema_version as schemaVersion', 'created_at as createdAt', 'payload'])
      .where('account_id', '=', request.caller.id)
      .executeTakeFirst();
    reply.header('cache-control', 'no-store');
    if (!record) throw new Refusal('no_backup', 'No backup found');
    return record;
  });
}
