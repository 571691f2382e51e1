import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Easing, Platform } from 'react-native';
import { TIMINGS } from '@/constants/timings';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { usePalette } from '@/hooks/useTheme';
import { TabBar, TABS } from './TabBar';

const SHIFT = {
  animation: 'shift',
  transitionSpec: {
    animation: 'timing',
    config: { duration: TIMINGS.tabShift, easing: Easing.out(Easing.cubic) },
  },
} as const;

const isWeb = Platform.OS === 'web';

export function TabNavigator(): ReactElement {
  const isStill = useReducedMotion() || isWeb;
  const backgroundColor = usePalette().page;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ navigation }) => ({
        headerShown: false,
        // A browser would keep a covered tab within the keyboard's reach.
        sceneStyle: { backgroundColor, display: isWeb && !navigation.isFocused() ? 'none' : 'flex' },
        ...(isStill ? { animation: 'none' } : SHIFT),
      })}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
