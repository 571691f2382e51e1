import { useCallback, useState, type ReactElement } from 'react';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useQuizKeys } from '@/hooks/useQuizKeys';
import { useSettled } from '@/hooks/useSettled';
import { useWording } from '@/hooks/useWording';
import { goOn, pick, quitQuiz, useQuizStore, type Quiz } from '@/stores/quizStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Screen } from '../ui/Screen';
import { QuestionView } from './QuestionView';
import { QuizHeader } from './QuizHeader';

export function RunningQuiz({ quiz }: { quiz: Quiz }): ReactElement {
  const { t } = useWording();
  const outcome = useQuizStore((state) => state.outcome);
  const [isQuitting, setQuitting] = useState(false);
  const askToQuit = useCallback(() => setQuitting(true), []);
  const stay = (): void => setQuitting(false);
  const index = quiz.session.answers.length;
  const question = quiz.questions[index];

  useBackGuard(askToQuit, true);
  useQuizKeys({ onOption: (option) => pick(question.options[option].word.id), onEnter: goOn }, !isQuitting);

  return (
    // The footer keeps its room without Next, so that a double tap on Next never lands on an option.
    <Screen
      area="play"
      ignoresTouch={!useSettled()}
      footer={outcome && <Button label={t('quiz.next')} onPress={() => void goOn()} testID="next" />}
    >
      <QuizHeader index={index} total={quiz.questions.length} onQuit={askToQuit} />
      <QuestionView question={question} lexicon={quiz.lexicon} outcome={outcome} />
      <Dialog
        isOpen={isQuitting}
        title={t('quiz.quitTitle')}
        onClose={stay}
        actions={[
          { label: t('quiz.keepGoing'), kind: 'quiet', onPress: stay },
          { label: t('quiz.quit'), kind: 'danger', onPress: () => void quitQuiz(), testID: 'confirm' },
        ]}
      >
        <AppText tone="muted">{t('quiz.quitBody')}</AppText>
      </Dialog>
    </Screen>
  );
}
