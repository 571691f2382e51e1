import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLoaded } from '@/hooks/useLoaded';
import { useReviews } from '@/hooks/useReviews';
import { useWording } from '@/hooks/useWording';
import type { Cards } from '@/src/core/domain/card';
import { learnedCount, masteredCount } from '@/src/core/domain/scores';
import { loadActivity } from '@/stores/progressStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { deferred } from '../shared/deferred';
import { Tile } from '../ui/Tile';

const CHART_HEIGHT = 170;
const ActivityChart = deferred(async () => (await import('./ActivityChart')).ActivityChart);

export function Overview({ cards }: { cards: Cards }): ReactElement {
  const { t, number, dayMonth } = useWording();
  const { queue, today } = useReviews(cards);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- an answer or a new day changes what is loaded
  const days = useLoaded(useCallback(() => loadActivity(), [cards, today]));
  const [width, setWidth] = useState(0);
  const inWords = days?.map(({ day, answers }) => `${dayMonth(day)}: ${number(answers)}`).join('; ');
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <Tile label={t('stats.learned')} figure={number(learnedCount(cards))} testID="total-learned" />
          <Tile label={t('stats.mastered')} figure={number(masteredCount(cards))} testID="total-mastered" />
          <Tile label={t('stats.queue')} figure={number(queue.length)} testID="total-queue" />
        </View>
        <AppText size="caption" tone="muted">
          {t('stats.explanation')}
        </AppText>
      </Card>
      <Card>
        <AppText role="heading" aria-level={2} size="body" bold>
          {t('stats.chart')}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={inWords ?? t('common.loading')}
          testID="chart"
          style={{ height: CHART_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        >
          {days && width > 0 && <ActivityChart days={days} width={width} height={CHART_HEIGHT} />}
        </View>
      </Card>
    </>
  );
}
