import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { announce, moveFocusTo } from '@/lib/screenReader';
import { meaningOrEnglish, type Lexicon } from '@/src/core/domain/lexicon';
import type { Option, Question } from '@/src/core/domain/questions';
import type { Outcome } from '@/stores/quizStore';
import { AppText } from '../ui/AppText';
import { ArabicText } from '../ui/ArabicText';
import { EnglishBadge } from '../ui/EnglishBadge';
import { Scroller } from '../ui/Scroller';
import { Lesson } from './Lesson';
import { OptionButton, type OptionState } from './OptionButton';

interface Props {
  question: Question;
  lexicon: Lexicon;
  outcome: Outcome | null;
}

export function QuestionView({ question, lexicon, outcome }: Props): ReactElement {
  const { t } = useWording();
  const { word, options, inEnglish } = question;
  const chosenId = outcome?.session.answers.at(-1)?.chosenWordId;
  const scroller = useRef<ScrollView>(null);
  const wordView = useRef<View>(null);
  // The colours are drawn first, and the lesson a frame later.
  const isLessonReady = useDeferredValue(outcome) === outcome;

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    if (wordView.current) moveFocusTo(wordView.current);
  }, [word]);

  useEffect(() => {
    if (chosenId === undefined) return;
    const meaning = meaningOrEnglish(word);
    announce(chosenId === word.id ? `${t('quiz.correct')}: ${meaning}` : t('quiz.verdictWrong', { meaning }));
  }, [chosenId, word, t]);

  function stateOf(option: Option): OptionState {
    if (!outcome) return 'open';
    if (option.word === word) return 'right';
    return option.word.id === chosenId ? 'wrong' : 'passed';
  }

  return (
    <Scroller ref={scroller}>
      <View>
        <AppText role="heading" size="caption" tone="muted" center>
          {t('quiz.prompt')}
        </AppText>
        <View ref={wordView} accessible accessibilityLanguage="ar" tabIndex={-1} className="outline-none">
          <ArabicText size={54} headword={word.arabic} testID="quiz-word" />
        </View>
        {inEnglish && <EnglishBadge />}
      </View>
      <View className="gap-2">
        {options.map((option, position) => (
          <OptionButton key={position} option={option} inEnglish={inEnglish} state={stateOf(option)} />
        ))}
      </View>
      {outcome && isLessonReady && (
        <Lesson
          word={word}
          lexicon={lexicon}
          box={outcome.card.box}
          mistakenFor={options.find((option) => stateOf(option) === 'wrong')?.word}
        />
      )}
    </Scroller>
  );
}
