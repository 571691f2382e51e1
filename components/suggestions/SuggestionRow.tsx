import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { languageOf } from '@/lib/languages';
import { retrySuggestion, type QueuedSuggestion } from '@/stores/suggestionStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

const TONES = { pending: 'muted', sent: 'good', failed: 'bad' } as const;

export function SuggestionRow({ item }: { item: QueuedSuggestion }): ReactElement {
  const { t, dateTime } = useWording();
  return (
    <View testID="suggestion" className="gap-1 rounded-xl bg-card px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText bold>{t(`suggestions.types.${item.type}`)}</AppText>
        <AppText bold tone={TONES[item.status]}>
          {t(`suggestions.status.${item.status}`)}
        </AppText>
      </View>
      <AppText language={languageOf(item.lang)}>{item.text}</AppText>
      <AppText size="caption" tone="muted">
        {dateTime(Date.parse(item.createdAt))}
      </AppText>
      {item.status === 'failed' && (
        <Button kind="soft" label={t('common.retry')} onPress={() => void retrySuggestion(item.id)} />
      )}
    </View>
  );
}
