import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useWording } from '@/hooks/useWording';
import { deservesCelebration } from '@/src/core/domain/scores';
import { isCorrect } from '@/src/core/domain/session';
import type { Quiz } from '@/stores/quizStore';
import { Card } from '../ui/Card';
import { deferred } from '../shared/deferred';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Scroller } from '../ui/Scroller';
import { VerdictMark } from '../ui/VerdictMark';
import { WordLine } from '../shared/WordLine';
import { NextSteps } from './NextSteps';
import { ScoreCard } from './ScoreCard';

const Celebration = deferred<object>(async () => (await import('./Celebration')).Celebration);

export function FinishedQuiz({ quiz }: { quiz: Quiz }): ReactElement {
  const { t } = useWording();
  const { session, questions } = quiz;
  const celebrates = !useReducedMotion() && deservesCelebration(session);
  return (
    <Screen area="play" guardsAgainstDoubleTap footer={<NextSteps session={session} />}>
      <Scroller>
        <Header title={t('results.title')} />
        <ScoreCard quiz={quiz} />
        <Card>
          <View>
            {questions.map(({ word }, index) => (
              <View
                key={word.id}
                testID="result-row"
                className={`flex-row items-center gap-3 ${index > 0 ? 'border-t border-border' : ''}`}
              >
                <VerdictMark isRight={isCorrect(session.answers[index])} />
                <WordLine word={word} />
              </View>
            ))}
          </View>
        </Card>
      </Scroller>
      {celebrates && <Celebration />}
    </Screen>
  );
}
