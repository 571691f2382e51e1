import type { ReactElement } from 'react';
import { useWording } from '@/hooks/useWording';
import { useBackupStore } from '@/stores/backupStore';
import { Banner } from '../ui/Banner';

/** How the last action on this screen ended. */
export function Outcome(): ReactElement | null {
  const wording = useWording();
  const { failure, success } = useBackupStore();
  if (failure) return <Banner tone="bad" message={wording.failure(failure)} />;
  if (!success) return null;
  const { t } = wording;
  return (
    <Banner
      tone="good"
      message={
        success.kind === 'trimmed'
          ? t('backup.trimmed', { number: success.answersLeftOut })
          : t(`backup.${success.kind}`)
      }
    />
  );
}
