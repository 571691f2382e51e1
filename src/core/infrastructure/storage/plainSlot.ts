import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Slot } from '../../application/ports';

export const plainSlot = (key: string): Slot => ({
  read: () => AsyncStorage.getItem(key),
  write: (value) => AsyncStorage.setItem(key, value),
  clear: () => AsyncStorage.removeItem(key),
});
