import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { openQuiz } from '@/hooks/openQuiz';
import { useWording } from '@/hooks/useWording';
import type { Cards } from '@/src/core/domain/card';
import { coverage } from '@/src/core/domain/scores';
import { wordsCovered } from '@/stores/progressStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

export function LearnCard({ cards }: { cards: Cards }): ReactElement {
  const { t, percent } = useWording();
  const covered = coverage(cards, wordsCovered);
  const hasNewWords = cards.size < wordsCovered.size;
  return (
    <Card>
      <AppText testID="coverage">
        {t('play.coverage', { percent: percent(covered, covered > 0 ? 1 : 0) })}
      </AppText>
      <ProgressBar percent={covered} label={t('results.coverage')} />
      <Button
        icon={Sparkles}
        label={t(hasNewWords ? 'play.learnNew' : 'play.allStarted')}
        disabled={!hasNewWords}
        onPress={() => void openQuiz({ mode: 'new' })}
        testID="learn"
      />
    </Card>
  );
}
