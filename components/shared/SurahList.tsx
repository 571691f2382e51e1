import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, View } from 'react-native';
import type { Cards } from '@/src/core/domain/card';
import { surahScore } from '@/src/core/domain/scores';
import type { Surah } from '@/src/core/domain/word';
import { surahs } from '@/stores/progressStore';

export interface SurahRowProps {
  surah: Surah;
  score: number | null;
}

interface Props {
  intro: ReactNode;
  cards: Cards;
  Row: (props: SurahRowProps) => ReactNode;
}

const keyOf = (surah: Surah): string => String(surah.number);

/** All 114 surahs under an intro, in one list that draws only the rows near the screen. */
export function SurahList({ intro, cards, Row }: Props): ReactElement {
  return (
    <FlatList
      data={surahs}
      extraData={cards}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Row surah={item} score={surahScore(item, cards)} />}
      ListHeaderComponent={<View className="gap-3 pb-3">{intro}</View>}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      initialNumToRender={5}
      maxToRenderPerBatch={6}
      windowSize={3}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      testID="surah-list"
    />
  );
}
