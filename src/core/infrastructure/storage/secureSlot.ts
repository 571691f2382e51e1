import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Slot } from '../../application/ports';

export const secureSlot = (key: string): Slot => ({
  read: () => getItemAsync(key),
  write: (value) => setItemAsync(key, value),
  clear: () => deleteItemAsync(key),
});
