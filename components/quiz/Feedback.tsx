import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { useChosenId, useQuestion } from '@/hooks/useQuestion';
import { useWording } from '@/hooks/useWording';
import { announce } from '@/lib/screenReader';
import { meaningOrEnglish } from '@/src/core/domain/lexicon';
import type { Question } from '@/src/core/domain/questions';
import { useQuizStore } from '@/stores/quizStore';
import { Lesson } from './Lesson';

/** What follows a pick: the verdict for screen readers, and the lesson once the colours have been drawn. */
export function Feedback(): ReactElement | null {
  const { t } = useWording();
  const { question } = useQuestion();
  const chosenId = useChosenId();
  const box = useQuizStore(({ outcome }) => outcome?.card.box);
  const lexicon = useQuizStore(({ quiz }) => quiz?.lexicon);
  const [taught, setTaught] = useState<Question>();
  const { word } = question;

  useEffect(() => {
    if (chosenId === undefined) return;
    const meaning = meaningOrEnglish(word);
    announce(chosenId === word.id ? `${t('quiz.correct')}: ${meaning}` : t('quiz.verdictWrong', { meaning }));
    requestAnimationFrame(() => startTransition(() => setTaught(question)));
  }, [chosenId, question, word, t]);

  if (taught !== question || !lexicon || box === undefined) return null;
  const mistakenFor = question.options.find(
    (option) => option.word.id === chosenId && option.word !== word,
  )?.word;
  return <Lesson word={word} lexicon={lexicon} box={box} mistakenFor={mistakenFor} />;
}
