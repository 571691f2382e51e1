import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { coverage, deservesCelebration, learnedCount, sessionScore } from '@/src/core/domain/scores';
import { correctCountOf } from '@/src/core/domain/session';
import { useProgressStore, wordsCovered } from '@/stores/progressStore';
import type { Quiz } from '@/stores/quizStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Tile } from '../ui/Tile';
import { ScoreRing } from './ScoreRing';

/** A learned word that is missed counts as not learned again, so a change can be a loss. */
const signed = (change: number, format: (size: number) => string): string =>
  `${['−', '', '+'][Math.sign(change) + 1]}${format(Math.abs(change))}`;

export function ScoreCard({ quiz: { session, cardsBefore } }: { quiz: Quiz }): ReactElement {
  const { t, number, percent } = useWording();
  const cards = useProgressStore((state) => state.cards);
  const covered = coverage(cards, wordsCovered) - coverage(cardsBefore, wordsCovered);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <ScoreRing score={sessionScore(session)} />
        <View className="min-w-[120px] flex-1">
          <AppText size="title" bold>
            {t(deservesCelebration(session) ? 'results.praise' : 'results.encouragement')}
          </AppText>
          <AppText tone="muted">
            {t('results.correctOf', { correct: correctCountOf(session), total: session.answers.length })}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Tile
          label={t('results.newWords')}
          figure={signed(cards.size - cardsBefore.size, number)}
          testID="added-new"
        />
        <Tile
          label={t('stats.learned')}
          figure={signed(learnedCount(cards) - learnedCount(cardsBefore), number)}
          testID="added-learned"
        />
        <Tile
          label={t('results.coverage')}
          figure={signed(covered, (size) => percent(size, size === 0 ? 0 : size < 0.1 ? 3 : 1))}
          testID="added-coverage"
        />
      </View>
    </Card>
  );
}
