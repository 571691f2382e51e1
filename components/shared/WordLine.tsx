import type { ReactElement } from 'react';
import { View } from 'react-native';
import { languageOf } from '@/lib/languages';
import { lacksMeaning, meaningOrEnglish } from '@/src/core/domain/lexicon';
import type { Word } from '@/src/core/domain/word';
import { AppText } from '../ui/AppText';
import { ArabicText } from '../ui/ArabicText';
import { EnglishBadge } from '../ui/EnglishBadge';

/** A word's meaning, with the word at the end of the line. */
export function WordLine({ word, size = 22 }: { word: Word; size?: number }): ReactElement {
  return (
    <View className="shrink grow flex-row items-center gap-2">
      <AppText className="flex-1" language={lacksMeaning(word) ? languageOf('en') : undefined}>
        {meaningOrEnglish(word)}
      </AppText>
      {lacksMeaning(word) && <EnglishBadge />}
      <ArabicText size={size} headword={word.arabic} testID="headword" />
    </View>
  );
}
