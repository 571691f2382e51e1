import type { View } from 'react-native';

/** react-native-web announces nothing, so messages go to the live region in public/index.html. */
export function announce(message: string): void {
  document.getElementById('announcer')?.replaceChildren(message);
}

export const moveFocusTo = (view: View): void =>
  (view as unknown as HTMLElement).focus({ preventScroll: true });
