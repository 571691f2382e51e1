import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { Connectivity } from '../../application/ports';

// By default netinfo probes an outside host. This must come before any other use of it.
NetInfo.configure({ reachabilityShouldRun: () => false });

// In Chromium netinfo hears only of changes in connection quality, and can miss going offline.
if (Platform.OS === 'web') {
  for (const event of ['online', 'offline']) addEventListener(event, () => void NetInfo.refresh());
}

/** An unknown state counts as online: the call itself will tell. */
const isOnline = ({ isConnected }: NetInfoState): boolean => isConnected !== false;

export const connectivity: Connectivity = {
  isOnline: async () => isOnline(await NetInfo.fetch()),
  watch(listener) {
    let last: boolean | undefined;
    return NetInfo.addEventListener((state) => {
      if (isOnline(state) === last) return;
      last = isOnline(state);
      listener(last);
    });
  },
};
