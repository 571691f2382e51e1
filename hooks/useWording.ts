import { create } from 'zustand';
import { loadFonts } from '@/lib/fonts';
import { loadMessages } from '@/lib/i18n';
import { wordingIn, type Wording } from '@/lib/wording';
import { languageOf } from '@/lib/languages';
import { notify } from '@/stores/noticeStore';

const useShown = create<{ wording: Wording | null }>(() => ({ wording: null }));

let wanted: string | undefined;

/** Switches text, font and direction together, once all are at hand. The latest call wins. */
export async function showLanguage(code: string): Promise<void> {
  if (code === wanted) return;
  wanted = code;
  const language = languageOf(code);
  try {
    // A missing font leaves the system's in its place, which is no reason to keep the learner out.
    await Promise.all([loadMessages(language), loadFonts([language.script]).catch(() => undefined)]);
    if (code === wanted) useShown.setState({ wording: wordingIn(language) });
  } catch (error) {
    wanted = undefined;
    notify(error, 'load_failed');
  }
}

export const useHasWording = (): boolean => useShown(({ wording }) => wording !== null);

/** Nothing that calls this is rendered before the first language has loaded. */
export const useWording = (): Wording => useShown(({ wording }) => wording as Wording);
