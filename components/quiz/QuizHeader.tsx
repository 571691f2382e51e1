import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useQuestion } from '@/hooks/useQuestion';
import { useWording } from '@/hooks/useWording';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';

function Progress(): ReactElement {
  const { t, number } = useWording();
  const { index, total } = useQuestion();
  return (
    <>
      <View className="flex-1">
        <ProgressBar
          percent={(100 * (index + 1)) / total}
          label={t('quiz.progress', { number: index + 1, total })}
        />
      </View>
      <AppText bold tone="muted" testID="counter">
        {`${number(index + 1)}/${number(total)}`}
      </AppText>
    </>
  );
}

export function QuizHeader({ onQuit }: { onQuit(): void }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-2 pe-4 ps-2">
      <IconButton icon={X} label={useWording().t('quiz.quit')} onPress={onQuit} testID="quit" />
      <Progress />
    </View>
  );
}
