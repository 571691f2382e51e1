import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCards } from '@/hooks/useCards';
import { useWording } from '@/hooks/useWording';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { SurahList } from '../shared/SurahList';
import { DueCard } from './DueCard';
import { LearnCard } from './LearnCard';
import { SurahRow } from './SurahRow';

export function PlayScreen(): ReactElement {
  const { t } = useWording();
  const cards = useCards();
  const intro = (
    <>
      <Header title={t('tabs.play')} />
      <DueCard cards={cards} />
      <LearnCard cards={cards} />
      <View className="pt-2">
        <SectionHeading icon={List} title={t('play.surahs')} />
      </View>
    </>
  );
  return (
    <Screen area="play">
      <SurahList intro={intro} cards={cards} Row={SurahRow} />
    </Screen>
  );
}
