import { create } from 'zustand';
import { loadProgress } from '@/src/core/application/loadProgress';
import { loadProfile, savedProfile } from '@/src/core/application/profileStorage';
import { asFailure, type Failure } from '@/src/core/domain/failure';
import { defaultProfile, type Profile } from '@/src/core/domain/profile';
import { acquireTabLock, device } from '@/src/core/infrastructure/wiring';
import { useProfileStore } from './profileStore';
import { useProgressStore } from './progressStore';

type StartupState = { phase: 'loading' | 'otherTab' | 'ready' } | { phase: 'failed'; failure: Failure };

export const useStartupStore = create<StartupState>(() => ({ phase: 'loading' }));

export interface Launch {
  /** Only asked when there is no profile: finding it out is slow. */
  deviceLanguage(): string;
  /** Told as soon as the language is known, so that its text loads while the database opens. */
  onLanguage(lang: string): void;
  /** For a profile that cannot be read: onboard again. Progress is kept. */
  ignoreProfile?: boolean;
}

export async function launch({ deviceLanguage, onLanguage, ignoreProfile }: Launch): Promise<void> {
  const fresh = (): Profile => defaultProfile(deviceLanguage(), device.now());
  // An unreadable profile is reported below, unless a staged one replaces it.
  const early = (await savedProfile(device).catch(() => null)) ?? fresh();
  useProfileStore.setState({ profile: early });
  onLanguage(early.lang);
  try {
    await acquireTabLock(() => useStartupStore.setState({ phase: 'otherTab' }));
    const cards = await loadProgress(device);
    const profile = ignoreProfile ? null : await loadProfile(device);
    useProgressStore.setState({ cards });
    useProfileStore.setState({ profile: profile ?? fresh(), isOnboarded: profile !== null });
    useStartupStore.setState({ phase: 'ready' });
  } catch (error) {
    useStartupStore.setState({ phase: 'failed', failure: asFailure(error, 'load_failed') });
  }
}
