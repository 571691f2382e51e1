import * as z from 'zod/mini';
import { lengthOf, PASSWORD_LENGTH, SUGGESTION_LENGTH, SUGGESTION_TYPES } from './limits';

const text = z.string('must be text');

/** PostgreSQL refuses a NUL, SQLite's client cuts text short at one, and half a surrogate pair has no UTF-8. */
const storable = z.refine<string>(
  (value) => !/[\0\ud800-\udfff]/u.test(value),
  'must not hold a NUL or a broken character',
);

const lengthWithin = ({ min, max }: { min: number; max: number }): z.core.$ZodCheck<string> =>
  z.refine<string>(
    (value) => lengthOf(value) >= min && lengthOf(value) <= max,
    `must have ${min} to ${max} characters`,
  );

const wholeNumber = z.int32('must be a whole number').check(z.minimum(1, 'must be 1 or more'));
const timestamp = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time' })
  .check(z.maxLength(40, 'is too long'));
const body = <Shape extends z.core.$ZodShape>(shape: Shape): z.ZodMiniObject<Shape> =>
  z.object(shape, 'must be a JSON object');

/** Right-to-left keyboards and pasting leave direction marks in an address. */
const email = text.check(
  z.normalize('NFKC'),
  z.overwrite((value: string) => value.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')),
  z.trim(),
  z.toLowerCase(),
  z.regex(/^(?=.{5,254}$)[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'must be an e-mail address'),
  storable,
);

/** Normalised, so that the same password typed on another keyboard matches. */
const password = text.check(z.normalize('NFKC'), lengthWithin({ ...PASSWORD_LENGTH, min: 1 }));

export const signInSchema = body({ email, password });
export const signUpSchema = body({ email, password: password.check(lengthWithin(PASSWORD_LENGTH)) });
export const deleteAccountSchema = body({ password });
export const tokenSchema = body({ token: text });

export const backupSchema = body({
  schemaVersion: wholeNumber,
  createdAt: timestamp,
  payload: text.check(storable),
});

export const suggestionSchema = body({
  id: z.uuid('must be a UUID').check(z.toLowerCase()),
  type: z.enum(SUGGESTION_TYPES, `must be one of ${SUGGESTION_TYPES.join(', ')}`),
  wordId: z._default(z.nullable(wholeNumber), null),
  text: text.check(z.trim(), lengthWithin(SUGGESTION_LENGTH), storable),
  lang: text.check(z.regex(/^[a-z]{2,3}(-[a-z0-9]{2,8})?$/i, 'must be a language code')),
  createdAt: timestamp,
});

/** The suggestions as a device keeps them: what it sends, and how far each has got. */
export const queueSchema = z.array(
  z.extend(suggestionSchema, { status: z.enum(['pending', 'sent', 'failed']), attempts: z.int() }),
);

export const errorSchema = body({ code: text, message: text });

export type Credentials = z.infer<typeof signInSchema>;
export type BackupRecord = z.infer<typeof backupSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
export type QueuedSuggestion = z.infer<typeof queueSchema>[number];
