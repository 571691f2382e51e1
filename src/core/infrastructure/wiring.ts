import 'react-native-get-random-values';
import { openDatabaseAsync } from 'expo-sqlite';
import { v4 as uuid } from 'uuid';
import type { Device } from '../application/ports';
import { createCatalogue } from './catalogue';
import { createDatabase } from './db/database';
import { createProgressStore } from './db/progressStore';
import type { OnlineServices } from './network/onlineServices';
import { plainSlot } from './storage/plainSlot';
import { secureSlot } from './storage/secureSlot';

export { acquireTabLock } from './db/tabLock';
export type { OnlineServices };

export const device: Device = {
  progress: createProgressStore(createDatabase(() => openDatabaseAsync('progress.db'))),
  profileSlot: plainSlot('profile'),
  suggestionSlot: plainSlot('suggestions'),
  accountSlot: secureSlot('account'),
  catalogue: createCatalogue(),
  now: () => Date.now(),
  newId: () => uuid(),
  random: () => Math.random(),
};

export const online = async (): Promise<OnlineServices> =>
  (await import('./network/onlineServices')).connect(device);
