import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { deviceLanguage } from '@/lib/deviceLanguage';
import { useProfileStore } from '@/stores/profileStore';
import { launch, useStartupStore } from '@/stores/startupStore';
import { showLanguage, useHasWording } from './useWording';

export const startApp = (ignoreProfile = false): Promise<void> =>
  launch({ deviceLanguage, onLanguage: (lang) => void showLanguage(lang), ignoreProfile });

/** In a browser, expo-sqlite's worker stays broken after a failed start, so the page is loaded afresh. */
export const retryStartup = (): void => (Platform.OS === 'web' ? location.reload() : void startApp());

/** Runs before the router has loaded. */
export function startEarly(): void {
  void preventAutoHideAsync();
  void startApp();
}

/** Whether there is something to show. Until then the splash screen stays up. */
export function useStartup(): boolean {
  const phase = useStartupStore((state) => state.phase);
  const lang = useProfileStore(({ profile }) => profile.lang);
  const isShowable = useHasWording() && phase !== 'loading';

  useEffect(() => {
    if (phase !== 'loading') void showLanguage(lang);
  }, [lang, phase]);

  useEffect(() => {
    if (isShowable) void hideAsync();
  }, [isShowable]);

  return isShowable;
}
