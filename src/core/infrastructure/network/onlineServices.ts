import { deleteAccount, enter, loadAccount, signOut } from '../../application/account';
import { backUp, findOtherBackup } from '../../application/backUp';
import type { ConnectedDevice, Device } from '../../application/ports';
import { restore } from '../../application/restore';
import { openSuggestionQueue } from '../../application/suggestionQueue';
import { connectivity } from './connectivity';
import { createHttpBackend } from './httpBackend';
import { serverAddress } from './serverAddress';

const useCases = {
  backUp,
  deleteAccount,
  enter,
  findOtherBackup,
  loadAccount,
  openSuggestionQueue,
  restore,
  signOut,
};

/** Everything that needs axios, zod or netinfo. It is loaded on first use, to keep those off the way to Play. */
export type OnlineServices = typeof useCases & { device: ConnectedDevice };

export const connect = (device: Device): OnlineServices => ({
  ...useCases,
  device: { ...device, connectivity, backend: createHttpBackend(serverAddress()) },
});
