import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openQuiz } from '@/hooks/openQuiz';
import { useReviews } from '@/hooks/useReviews';
import { useWording } from '@/hooks/useWording';
import { dayOf } from '@/src/core/domain/calendar';
import type { Cards } from '@/src/core/domain/card';
import { LONG_QUEUE } from '@/src/core/domain/reviews';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const review = (): void => void openQuiz({ mode: 'review' });

export function DueCard({ cards }: { cards: Cards }): ReactElement {
  const { t, number, clockTime, dayMonth } = useWording();
  const { queue, refresh, nextDueAt, today } = useReviews(cards);

  function status(): string {
    if (queue.length > 0) return t(queue.length >= LONG_QUEUE ? 'play.longQueue' : 'play.waiting');
    if (nextDueAt === null) return t('play.nothingDue');
    const [day, time] = [dayOf(nextDueAt), clockTime(nextDueAt)];
    return day === today ? t('play.nextToday', { time }) : t('play.nextLater', { date: dayMonth(day), time });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <View className="min-h-16 min-w-16 items-center justify-center rounded-2xl bg-control px-2">
          <AppText size="page" tone="accent" bold testID="due-count">
            {number(queue.length)}
          </AppText>
        </View>
        <View className="flex-1">
          <AppText role="heading" aria-level={2} size="heading" bold>
            {t('play.due')}
          </AppText>
          <AppText tone="muted" testID="due-status">
            {status()}
          </AppText>
        </View>
      </View>
      {cards.size === 0 && <AppText tone="muted">{t('play.invitation')}</AppText>}
      <Button
        label={t('play.review')}
        kind={queue.length > 0 ? 'main' : 'quiet'}
        disabled={queue.length === 0}
        onPress={review}
        testID="review"
      />
      {queue.length === 0 && refresh.length > 0 && (
        <Button
          kind="soft"
          label={t('play.refresh', { count: refresh.length })}
          onPress={review}
          testID="refresh"
        />
      )}
    </Card>
  );
}
