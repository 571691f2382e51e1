import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { learnedCount } from '@/src/core/domain/scores';
import { clearBackupMessages, replaceBackup, restore, useBackupStore } from '@/stores/backupStore';
import { useProgressStore } from '@/stores/progressStore';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';

interface SideProps {
  title: string;
  time?: number;
  learned: number | null;
}

function Side({ title, time, learned }: SideProps): ReactElement {
  const { t, number, dateTime } = useWording();
  return (
    <View testID="side" className="rounded-2xl bg-page px-4 py-3">
      <AppText bold>{title}</AppText>
      <AppText
        tone="accent"
        bold
      >{`${t('stats.learned')}: ${learned === null ? '–' : number(learned)}`}</AppText>
      {time !== undefined && (
        <AppText size="caption" tone="muted">
          {dateTime(time)}
        </AppText>
      )}
    </View>
  );
}

/** Shows both sides before a backup may replace progress that this device's did not grow from. */
export function ConflictDialog(): ReactElement | null {
  const { t } = useWording();
  const other = useBackupStore((state) => state.otherBackup);
  if (!other) return null;
  const { cards } = useProgressStore.getState();
  const lastAnswerAt =
    cards.size > 0 ? Math.max(...[...cards.values()].map((card) => card.lastSeenAt)) : undefined;
  return (
    <Dialog
      isOpen
      title={t('backup.conflictTitle')}
      onClose={clearBackupMessages}
      actions={[
        { label: t('backup.restore'), onPress: restore, testID: 'conflict-restore' },
        { label: t('backup.replace'), kind: 'caution', onPress: replaceBackup, testID: 'conflict-replace' },
        { label: t('common.cancel'), kind: 'quiet', onPress: clearBackupMessages },
      ]}
    >
      <Side title={t('backup.inCloud')} time={other.createdAt} learned={other.learned} />
      <Side title={t('backup.onDevice')} time={lastAnswerAt} learned={learnedCount(cards)} />
      <AppText tone="muted">{t('backup.conflictBody')}</AppText>
    </Dialog>
  );
}
