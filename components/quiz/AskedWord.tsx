import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useQuestion } from '@/hooks/useQuestion';
import { moveFocusTo } from '@/lib/screenReader';
import { ArabicText } from '../ui/ArabicText';
import { EnglishBadge } from '../ui/EnglishBadge';

export function AskedWord({ onNewWord }: { onNewWord(): void }): ReactElement {
  const { word, inEnglish } = useQuestion().question;
  const view = useRef<View>(null);

  useEffect(() => {
    onNewWord();
    if (view.current) moveFocusTo(view.current);
  }, [word, onNewWord]);

  return (
    <>
      {/* A screen reader reads a view only when focus moves to it, so each word has its own. */}
      <View
        key={word.id}
        ref={view}
        accessible
        accessibilityLanguage="ar"
        tabIndex={-1}
        className="web:outline-none"
      >
        <ArabicText size={54} headword={word.arabic} testID="quiz-word" />
      </View>
      {inEnglish && <EnglishBadge />}
    </>
  );
}
