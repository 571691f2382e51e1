import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View className="items-center gap-3 px-6 py-16">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-control">
        <Icon of={icon} size={32} tone="accent" />
      </View>
      <AppText size="heading" bold center>
        {title}
      </AppText>
      {hint && (
        <AppText tone="muted" center>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}
