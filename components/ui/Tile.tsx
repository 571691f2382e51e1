import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function Tile({
  label,
  figure,
  testID,
}: {
  label: string;
  figure: string;
  testID?: string;
}): ReactElement {
  return (
    <View accessible className="min-w-[76px] flex-1 gap-0.5 rounded-2xl bg-page px-1 py-3">
      <AppText size="title" tone="accent" bold center testID={testID}>
        {figure}
      </AppText>
      <AppText size="caption" tone="muted" center>
        {label}
      </AppText>
    </View>
  );
}
