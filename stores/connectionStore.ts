import { create } from 'zustand';
import { online } from '@/src/core/infrastructure/wiring';
import { orNotify } from './noticeStore';

export const useConnectionStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

let isWatching = false;

export async function watchConnection(): Promise<void> {
  if (isWatching) return;
  isWatching = true;
  isWatching = await orNotify('load_failed', async () => {
    (await online()).device.connectivity.watch((isOnline) => useConnectionStore.setState({ isOnline }));
  });
}
