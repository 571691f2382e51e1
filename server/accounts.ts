import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { Credentials } from '../src/contract/schemas';
import type { Database } from './database';

/** Checked when an address has no account, so that the answer takes as long either way. */
const decoyHash = hash(randomUUID());

/** The new account's id, or undefined if the address has one. The library's default is argon2id. */
export async function createAccount(
  db: Database,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const created = await db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, password_hash: await hash(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

/** The account's id, if the password is right. */
export async function checkPassword(
  db: Database,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  return (await verify(account?.password_hash ?? (await decoyHash), password)) ? account?.id : undefined;
}

/** Its tokens and backup go with it. */
export async function deleteAccount(db: Database, id: string): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}
