import { deleteAccountSchema, signInSchema, signUpSchema, type Credentials } from '../../contract/schemas';
import { Failure } from '../domain/failure';
import type { ConnectedDevice } from './ports';

export interface Account {
  email: string;
  token: string;
}

export type Entry = 'signIn' | 'signUp';

/** Stored as "token email". Neither can hold a space. */
export async function loadAccount({ accountSlot }: ConnectedDevice): Promise<Account | null> {
  const [token, email] = (await accountSlot.read())?.split(' ') ?? [];
  return email ? { token, email } : null;
}

export async function enter(
  { backend, accountSlot }: ConnectedDevice,
  entry: Entry,
  typed: Credentials,
): Promise<Account> {
  const { data, error } = (entry === 'signUp' ? signUpSchema : signInSchema).safeParse(typed);
  if (error) throw new Failure(error.issues[0].path[0] === 'email' ? 'invalid_email' : 'invalid_password');
  const token = await backend[entry](data);
  await accountSlot.write(`${token} ${data.email}`);
  return { email: data.email, token };
}

/** The token is gone from the device at once. If the server cannot be told, it expires there. */
export async function signOut({ backend, accountSlot }: ConnectedDevice, { token }: Account): Promise<void> {
  await accountSlot.clear();
  backend.signOut(token).catch(() => undefined);
}

export async function deleteAccount(
  { backend, accountSlot }: ConnectedDevice,
  { token }: Account,
  password: string,
): Promise<void> {
  if (!deleteAccountSchema.safeParse({ password }).success) throw new Failure('wrong_password');
  await backend.deleteAccount(token, password);
  await accountSlot.clear();
}
