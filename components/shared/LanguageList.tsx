import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLoaded } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { deviceLanguage } from '@/lib/deviceLanguage';
import { loadFonts } from '@/lib/fonts';
import { languageOf, type Language } from '@/lib/languages';
import { languageSearch } from '@/lib/search';
import { changeProfile, useProfileStore } from '@/stores/profileStore';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SearchList } from '../ui/SearchList';

const loadListFonts = (): Promise<boolean> =>
  loadFonts(['Arabic', 'Thaana']).then(
    () => true,
    () => false,
  );

/** Each language stands under its own name, in its own script. Picking one switches to it at once. */
export function LanguageList({ onPicked }: { onPicked?(): void }): ReactElement {
  const { t } = useWording();
  const chosen = useProfileStore(({ profile }) => profile.lang);
  const search = useMemo(() => languageSearch(deviceLanguage()), []);
  const hasFonts = useLoaded(loadListFonts);

  const rowOf = (language: Language): ReactElement => {
    const isChosen = language.code === chosen;
    return (
      <Pressable
        role="radio"
        aria-checked={isChosen}
        testID={`language-${language.code}`}
        onPress={() => {
          void changeProfile({ lang: language.code });
          onPicked?.();
        }}
        className={`mb-1 min-h-14 flex-row items-center gap-3 rounded-xl px-4 py-1 active:opacity-80 ${isChosen ? 'bg-accent' : 'bg-card'}`}
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          {/* A phone does not redraw text when its font arrives. */}
          <AppText
            key={String(hasFonts)}
            size="body"
            bold
            tone={isChosen ? 'onFill' : 'ink'}
            language={language}
          >
            {language.name}
          </AppText>
          <AppText size="caption" tone={isChosen ? 'onFill' : 'muted'} language={languageOf('en')}>
            {language.english}
          </AppText>
        </View>
        <View className="w-5">{isChosen && <Icon of={Check} tone="onFill" />}</View>
      </Pressable>
    );
  };

  return <SearchList label={t('profile.searchLanguages')} search={search} rowOf={rowOf} />;
}
