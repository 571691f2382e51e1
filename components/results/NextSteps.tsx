import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReviews } from '@/hooks/useReviews';
import { useWording } from '@/hooks/useWording';
import { missedWordsOf, type Session } from '@/src/core/domain/session';
import { useProgressStore } from '@/stores/progressStore';
import { beginQuiz } from '@/stores/quizStore';
import { Button } from '../ui/Button';

export function NextSteps({ session }: { session: Session }): ReactElement {
  const { t } = useWording();
  const { queue, refresh } = useReviews(useProgressStore((state) => state.cards));
  const remaining = queue.length || refresh.length;
  const wordIds = missedWordsOf(session);
  return (
    <>
      {remaining > 0 && (
        <Button
          label={t('results.continue', { number: remaining })}
          onPress={() => void beginQuiz({ mode: 'review' })}
          testID="continue"
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          label={t('results.reviewMistakes')}
          disabled={wordIds.length === 0}
          onPress={() => void beginQuiz({ mode: 'mistakes', wordIds })}
          className="max-w-full grow"
          testID="mistakes"
        />
        <Button
          kind={remaining > 0 ? 'soft' : 'main'}
          label={t('results.backToPlay')}
          onPress={() => router.dismissTo('/')}
          className="max-w-full grow"
          testID="back-to-play"
        />
      </View>
    </>
  );
}
