import { useCallback, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { AppText } from '../ui/AppText';
import { Scroller } from '../ui/Scroller';
import { AskedWord } from './AskedWord';
import { Feedback } from './Feedback';
import { OptionButton } from './OptionButton';

export function QuestionView(): ReactElement {
  const { t } = useWording();
  const scroller = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scroller.current?.scrollTo({ y: 0, animated: false }), []);
  return (
    <Scroller ref={scroller}>
      <View>
        <AppText role="heading" size="caption" tone="muted" center>
          {t('quiz.prompt')}
        </AppText>
        <AskedWord onNewWord={scrollToTop} />
      </View>
      <View className="gap-2">
        {[0, 1, 2, 3].map((position) => (
          <OptionButton key={position} position={position} />
        ))}
      </View>
      <Feedback />
    </Scroller>
  );
}
