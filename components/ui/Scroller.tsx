import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, ScrollView, View } from 'react-native';

/** A column of cards that scrolls, by keyboard too. */
export function Scroller({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
    >
      <View className="gap-3 px-4 pb-4">{children}</View>
    </ScrollView>
  );
}
