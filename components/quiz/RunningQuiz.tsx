import { useCallback, useState, type ReactElement } from 'react';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useQuizKeys } from '@/hooks/useQuizKeys';
import { useWording } from '@/hooks/useWording';
import { goOn, pick, quitQuiz, useQuizStore } from '@/stores/quizStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Screen } from '../ui/Screen';
import { QuestionView } from './QuestionView';
import { QuizHeader } from './QuizHeader';

const KEYS = { onOption: pick, onEnter: goOn };

function NextButton(): ReactElement | null {
  const { t } = useWording();
  return useQuizStore(({ outcome }) => outcome !== null) ? (
    <Button label={t('quiz.next')} onPress={goOn} testID="next" />
  ) : null;
}

export function RunningQuiz(): ReactElement {
  const { t } = useWording();
  const [isQuitting, setQuitting] = useState(false);
  const askToQuit = useCallback(() => setQuitting(true), []);
  const stay = (): void => setQuitting(false);
  useBackGuard(askToQuit, true);
  useQuizKeys(KEYS, !isQuitting);

  return (
    // The footer keeps its room without Next, so that a double tap on Next never lands on an option.
    <Screen area="play" guardsAgainstDoubleTap footer={<NextButton />}>
      <QuizHeader onQuit={askToQuit} />
      <QuestionView />
      <Dialog
        isOpen={isQuitting}
        title={t('quiz.quitTitle')}
        onClose={stay}
        actions={[
          { label: t('quiz.keepGoing'), kind: 'quiet', onPress: stay },
          { label: t('quiz.quit'), kind: 'danger', onPress: quitQuiz, testID: 'confirm' },
        ]}
      >
        <AppText tone="muted">{t('quiz.quitBody')}</AppText>
      </Dialog>
    </Screen>
  );
}
