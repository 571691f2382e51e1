import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '@/lib/screenReader';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  tone: 'good' | 'bad';
  message: string;
  children?: ReactNode;
}

/** How something went. Screen readers are told when it appears. */
export function Banner({ tone, message, children }: Props): ReactElement {
  useEffect(() => announce(message), [message]);
  return (
    <View
      testID="banner"
      className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-1 ${tone === 'good' ? 'bg-goodSoft' : 'bg-badSoft'}`}
    >
      <Icon of={tone === 'good' ? CircleCheck : CircleAlert} tone={tone} />
      <AppText tone={tone} className="flex-1 py-2">
        {message}
      </AppText>
      {children}
    </View>
  );
}
