import { useFocusEffect } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useWording } from '@/hooks/useWording';
import { clearBackupMessages, loadAccount, useBackupStore } from '@/stores/backupStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { AppText } from '../ui/AppText';
import { Header } from '../ui/Header';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Screen } from '../ui/Screen';
import { Scroller } from '../ui/Scroller';
import { AccountPanel } from './AccountPanel';
import { SignInForm } from './SignInForm';

/** A message about the last action is stale once the learner has been elsewhere. */
const forgetOnLeaving = (): (() => void) => clearBackupMessages;

export function BackupScreen(): ReactElement {
  const { t } = useWording();
  const { account, isBusy } = useBackupStore();
  const disabled = !useConnectionStore((state) => state.isOnline) || isBusy;
  useEffect(() => void loadAccount(), []);
  useFocusEffect(forgetOnLeaving);
  return (
    <Screen area="backup">
      <Scroller>
        <Header title={t('tabs.backup')} />
        <OfflineBanner />
        {account === null && <SignInForm disabled={disabled} />}
        {account && <AccountPanel account={account} disabled={disabled} />}
        {isBusy && (
          <AppText tone="muted" center aria-live="polite">
            {t('common.loading')}
          </AppText>
        )}
      </Scroller>
    </Screen>
  );
}
