import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { retryStartup, startApp } from '@/hooks/useStartup';
import { useWording } from '@/hooks/useWording';
import { useStartupStore } from '@/stores/startupStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Scroller } from '../ui/Scroller';

export function StartupProblem(): ReactElement {
  const { t, failure } = useWording();
  const startup = useStartupStore();
  return (
    <Screen area="play">
      <Scroller>
        {startup.phase === 'failed' ? (
          <EmptyState icon={CircleAlert} title={t('startup.failed')} hint={failure(startup.failure)}>
            <Button label={t('common.retry')} onPress={retryStartup} />
            {startup.failure.code === 'unreadable_profile' && (
              <Button kind="quiet" label={t('startup.chooseAgain')} onPress={() => void startApp(true)} />
            )}
          </EmptyState>
        ) : (
          <EmptyState icon={Copy} title={t('startup.otherTab')} hint={t('startup.otherTabHint')} />
        )}
      </Scroller>
    </Screen>
  );
}
