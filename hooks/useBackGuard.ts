import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While enabled, Android's Back calls `onBack` instead of leaving. On iOS the quiz has no back gesture. */
export function useBackGuard(onBack: () => void, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isEnabled]);
}
