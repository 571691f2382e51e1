import { useEffect, type ReactElement } from 'react';
import { useWording } from '@/hooks/useWording';
import { useConnectionStore, watchConnection } from '@/stores/connectionStore';
import { Banner } from '../ui/Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useWording();
  const isOnline = useConnectionStore((state) => state.isOnline);
  useEffect(() => void watchConnection(), []);
  return isOnline ? null : <Banner tone="bad" message={t('backup.offline')} />;
}
