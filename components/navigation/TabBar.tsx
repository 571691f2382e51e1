import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { SHADOWS, type Area } from '@/constants/palettes';
import { useWording } from '@/hooks/useWording';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ThemeScope } from '../ui/ThemeScope';

export const TABS: readonly { route: string; area: Area; icon: LucideIcon }[] = [
  { route: 'index', area: 'play', icon: BookOpen },
  { route: 'stats', area: 'stats', icon: ChartColumn },
  { route: 'profile', area: 'profile', icon: User },
  { route: 'backup', area: 'backup', icon: Cloud },
  { route: 'suggestions', area: 'suggestions', icon: MessageSquare },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWording();
  const current = TABS.find(({ route }) => route === state.routes[state.index].name);
  return (
    <ThemeScope area={current?.area} role="navigation">
      <View
        className="rounded-t-3xl bg-card px-1 pt-1"
        style={{ paddingBottom: Math.max(insets.bottom, 8), boxShadow: SHADOWS.tabBar }}
      >
        <View role="tablist" className="w-full max-w-content flex-row self-center">
          {TABS.map((tab) => {
            const isCurrent = tab === current;
            const tone = isCurrent ? 'accent' : 'muted';
            return (
              // Tabs share the width by the length of their labels, so that a long one is not cut.
              <Pressable
                key={tab.route}
                role="tab"
                aria-selected={isCurrent}
                testID={`tab-${tab.area}`}
                onPress={() => navigation.navigate(tab.route)}
                className="min-h-14 min-w-11 shrink grow items-center justify-center px-0.5 active:opacity-60"
              >
                <View className={`rounded-full px-2.5 py-0.5 ${isCurrent ? 'bg-control' : ''}`}>
                  <Icon of={tab.icon} size={24} strokeWidth={isCurrent ? 2 : 1.5} tone={tone} />
                </View>
                <AppText size="tab" tone={tone} center numberOfLines={1} adjustsFontSizeToFit>
                  {t(`tabs.${tab.area}`)}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </View>
    </ThemeScope>
  );
}
