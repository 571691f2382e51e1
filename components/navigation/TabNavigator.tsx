import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Easing, Platform } from 'react-native';
import { TIMINGS } from '@/constants/timings';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { TabBar, TABS } from './TabBar';

const isWeb = Platform.OS === 'web';

const STILL = {
  headerShown: false,
  freezeOnBlur: true,
  animation: 'none',
} as const;
const SHIFTING = {
  ...STILL,
  animation: 'shift',
  transitionSpec: {
    animation: 'timing',
    config: { duration: TIMINGS.tabShift, easing: Easing.out(Easing.cubic) },
  },
} as const;

/** Does in a browser what freezeOnBlur does on a phone, and takes a covered tab out of the keyboard's reach. */
function RestWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

const resting = ({ children }: { children: ReactNode }): ReactElement => (
  <RestWhenCovered>{children}</RestWhenCovered>
);
const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function TabNavigator(): ReactElement {
  const isStill = useReducedMotion() || isWeb;
  return (
    <Tabs
      tabBar={tabBar}
      screenOptions={isStill ? STILL : SHIFTING}
      screenLayout={isWeb ? resting : undefined}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
