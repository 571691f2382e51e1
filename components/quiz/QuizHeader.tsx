import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  index: number;
  total: number;
  onQuit(): void;
}

export const QuizHeader = memo(function QuizHeader({ index, total, onQuit }: Props): ReactElement {
  const { t, number } = useWording();
  return (
    <View className="flex-row items-center gap-3 py-2 pe-4 ps-2">
      <IconButton icon={X} label={t('quiz.quit')} onPress={onQuit} testID="quit" />
      <View className="flex-1">
        <ProgressBar
          percent={(100 * (index + 1)) / total}
          label={t('quiz.progress', { number: index + 1, total })}
        />
      </View>
      <AppText bold tone="muted" testID="counter">
        {`${number(index + 1)}/${number(total)}`}
      </AppText>
    </View>
  );
});
