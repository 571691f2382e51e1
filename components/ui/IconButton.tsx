import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  testID?: string;
}

export function IconButton({ icon, label, onPress, testID }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-60"
    >
      <Icon of={icon} />
    </Pressable>
  );
}
