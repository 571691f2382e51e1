import { router, useFocusEffect } from 'expo-router';

const leave = (): void => router.dismissTo('/');

/** Closes whatever covers Play. A Redirect would open a second Play on top of the first. */
export function BackToPlay(): null {
  useFocusEffect(leave);
  return null;
}
