import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useWording } from '@/hooks/useWording';
import { finishOnboarding } from '@/stores/profileStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { LanguageList } from '../shared/LanguageList';
import { Screen } from '../ui/Screen';
import { Scroller } from '../ui/Scroller';
import { ThemePicker } from '../shared/ThemePicker';

export function OnboardingScreen(): ReactElement {
  const { t } = useWording();
  const [hasLanguage, setHasLanguage] = useState(false);
  const goBack = useCallback(() => setHasLanguage(false), []);
  const goOn = (): void => setHasLanguage(true);
  useBackGuard(goBack, hasLanguage);

  if (!hasLanguage) {
    return (
      <Screen area="play" footer={<Button label={t('onboarding.continue')} onPress={goOn} />}>
        <View className="flex-1 gap-3 px-4">
          <View>
            <Header title={t('onboarding.language')} />
            <AppText tone="muted">{t('onboarding.intro')}</AppText>
          </View>
          <LanguageList onPicked={goOn} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen
      area="play"
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button kind="quiet" label={t('onboarding.back')} onPress={goBack} className="grow" />
          <Button
            label={t('onboarding.start')}
            onPress={() => void finishOnboarding()}
            className="grow-[3]"
            testID="start"
          />
        </View>
      }
    >
      <Scroller>
        <Header title={t('onboarding.theme')} />
        <ThemePicker />
      </Scroller>
    </Screen>
  );
}
