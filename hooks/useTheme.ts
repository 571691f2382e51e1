import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { paletteOf, type Area, type Palette, type Scheme } from '@/constants/palettes';
import type { Profile } from '@/src/core/domain/profile';
import { useProfileStore } from '@/stores/profileStore';

export const ThemeContext = createContext<{ area: Area; palette: Palette }>({
  area: 'play',
  palette: paletteOf(1, 'light', 'play'),
});

export const useThemeId = (): Profile['themeId'] => useProfileStore(({ profile }) => profile.themeId);

/** In a browser, useColorScheme would miss a change made while its tab was out of view. */
function watchAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useScheme(): Scheme {
  const mode = useProfileStore(({ profile }) => profile.mode);
  const system =
    useSyncExternalStore(watchAppearance, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light';
  return mode === 'system' ? system : mode;
}

/** For what takes a colour as a prop, such as icons. Everything else uses class names. */
export const usePalette = (): Palette => useContext(ThemeContext).palette;
