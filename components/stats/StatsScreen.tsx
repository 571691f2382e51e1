import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useCards } from '@/hooks/useCards';
import { useWording } from '@/hooks/useWording';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Scroller } from '../ui/Scroller';
import { SectionHeading } from '../ui/SectionHeading';
import { SurahList } from '../shared/SurahList';
import { Overview } from './Overview';
import { SurahBar } from './SurahBar';

export function StatsScreen(): ReactElement {
  const { t } = useWording();
  const cards = useCards();
  const header = <Header title={t('tabs.stats')} />;
  const intro = (
    <>
      {header}
      <Overview cards={cards} />
      <SectionHeading icon={List} title={t('stats.surahs')} />
    </>
  );
  return (
    <Screen area="stats">
      {cards.size === 0 ? (
        <Scroller>
          {header}
          <EmptyState icon={ChartColumn} title={t('stats.empty')} />
        </Scroller>
      ) : (
        <SurahList intro={intro} cards={cards} Row={SurahBar} />
      )}
    </Screen>
  );
}
