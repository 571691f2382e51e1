import { MAX_PAYLOAD_BYTES } from '../../contract/limits';
import type { BackupRecord } from '../../contract/schemas';
import { decodePayload, encodePayload, SCHEMA_VERSION } from '../domain/backupPayload';
import { isLearned } from '../domain/card';
import { Failure } from '../domain/failure';
import type { Profile } from '../domain/profile';
import type { ConnectedDevice } from './ports';

/** A cloud record that this install's progress did not grow from. */
export interface OtherBackup {
  createdAt: number;
  /** Null when the record is damaged. */
  learned: number | null;
}

function learnedIn({ schemaVersion, payload }: BackupRecord): number | null {
  try {
    return decodePayload(schemaVersion, payload).cards.filter(isLearned).length;
  } catch {
    return null;
  }
}

/** What a backup would destroy, if anything. The learner must be asked before that is replaced. */
export async function findOtherBackup(
  { backend, progress }: ConnectedDevice,
  token: string,
): Promise<OtherBackup | null> {
  const record = await backend.getBackup(token);
  if (!record) return null;
  if (record.schemaVersion > SCHEMA_VERSION) throw new Failure('newer_backup');
  const { syncedBackup } = await progress.readNotes();
  return record.createdAt === syncedBackup
    ? null
    : { createdAt: Date.parse(record.createdAt), learned: learnedIn(record) };
}

export interface BackupReceipt {
  createdAt: number;
  answersLeftOut: number;
}

export async function backUp(
  { backend, progress, now }: ConnectedDevice,
  token: string,
  profile: Profile,
): Promise<BackupReceipt> {
  const time = now();
  const createdAt = new Date(time).toISOString();
  const { payload, answersLeftOut } = encodePayload(
    { profile, ...(await progress.readHistory()) },
    MAX_PAYLOAD_BYTES,
    time,
  );
  await backend
    .putBackup(token, { schemaVersion: SCHEMA_VERSION, createdAt, payload })
    .catch((failure: Failure) => {
      // The record may well have arrived.
      throw failure.code === 'timeout' ? new Failure('unconfirmed') : failure;
    });
  await progress.writeNote('syncedBackup', createdAt);
  return { createdAt: time, answersLeftOut };
}
