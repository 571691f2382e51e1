import { create } from 'zustand';
import { createTurns } from '@/src/core/application/inTurn';
import { createProfile, saveProfile } from '@/src/core/application/profileStorage';
import { defaultProfile, type Profile } from '@/src/core/domain/profile';
import { device } from '@/src/core/infrastructure/wiring';
import { orNotify } from './noticeStore';

interface ProfileState {
  /** Before onboarding ends, the learner's choices so far. */
  profile: Profile;
  isOnboarded: boolean;
}

export const useProfileStore = create<ProfileState>(() => ({
  profile: defaultProfile('en', device.now()),
  isOnboarded: false,
}));

const { getState, setState } = useProfileStore;
const inTurn = createTurns();

/** Shows the change at once, and takes it back if it cannot be saved. */
export async function changeProfile(change: Partial<Profile>): Promise<void> {
  const { profile: before, isOnboarded } = getState();
  const profile = { ...before, ...change };
  setState({ profile });
  if (!isOnboarded) return;
  const saved = await orNotify('save_failed', () => inTurn(() => saveProfile(device, profile)));
  if (!saved && getState().profile === profile) setState({ profile: before });
}

export async function finishOnboarding(): Promise<void> {
  await orNotify('save_failed', async () => {
    await createProfile(device, getState().profile);
    setState({ isOnboarded: true });
  });
}
