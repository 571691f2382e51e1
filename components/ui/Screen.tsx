import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Area } from '@/constants/palettes';
import { useJustOpened } from '@/hooks/useJustOpened';
import { ThemeScope } from './ThemeScope';

interface Props {
  area: Area;
  /** Stays at the bottom, clear of the home bar. Tabs have the tab bar there instead. */
  footer?: ReactNode;
  /** For a screen that a button opens: it ignores the second half of a double tap on that button. */
  guardsAgainstDoubleTap?: boolean;
  children: ReactNode;
}

/** The page: its area's accent, clear of the system's bars and the keyboard, and no wider than reads well. */
export function Screen({ area, footer, guardsAgainstDoubleTap = false, children }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const ignoresTouch = useJustOpened(guardsAgainstDoubleTap);
  const side = Math.max(left, right);
  return (
    <ThemeScope area={area} role="main" style={{ flex: 1, pointerEvents: ignoresTouch ? 'none' : 'auto' }}>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingHorizontal: side }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="w-full max-w-content flex-1 self-center">
            {children}
            {footer !== undefined && (
              <View className="px-4 pt-2" style={{ paddingBottom: Math.max(bottom, 12) }}>
                <View className="min-h-12 gap-2">{footer}</View>
              </View>
            )}
          </View>
        </KeyboardAvoidingView>
      </View>
    </ThemeScope>
  );
}
