import { useCallback } from 'react';
import type { Lexicon } from '@/src/core/domain/lexicon';
import { useProfileStore } from '@/stores/profileStore';
import { lexiconIn } from '@/stores/progressStore';
import { useLoaded } from './useLoaded';

export function useLexicon(): Lexicon | undefined {
  const lang = useProfileStore(({ profile }) => profile.lang);
  return useLoaded(useCallback(() => lexiconIn(lang), [lang]));
}
