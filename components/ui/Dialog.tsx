import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM } from '@/constants/palettes';
import { TIMINGS } from '@/constants/timings';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useWording } from '@/hooks/useWording';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { ThemeScope } from './ThemeScope';

// No scaling: a list inside would measure itself too narrow.
const AWAY = { opacity: 0, translateY: 24 };
const HERE = { opacity: 1, translateY: 0 };
const MOVING = {
  enter: { from: AWAY, to: HERE },
  leave: { from: HERE, to: AWAY },
  open: TIMINGS.dialogOpen,
  close: TIMINGS.dialogClose,
};
/** The library reads a duration of 0 as "use the default". */
const STILL = { enter: { from: HERE, to: HERE }, leave: { from: HERE, to: HERE }, open: 1, close: 1 };

interface Props {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** A dialog without actions is tall, for a list, and has a close button instead. */
  actions?: ButtonProps[];
  children: ReactNode;
}

/** The one place that knows react-native-modal. */
export function Dialog({ isOpen, title, onClose, actions, children }: Props): ReactElement {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const motion = useReducedMotion() ? STILL : MOVING;
  const heading = (
    <AppText role="heading" aria-level={2} size="title" bold className="shrink grow">
      {title}
    </AppText>
  );
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      // The library's own backdrop uses a touchable that React 19 warns about in a browser.
      customBackdrop={
        <View
          style={{ flex: 1, backgroundColor: SCRIM }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      }
      onBackButtonPress={onClose}
      animationIn={motion.enter}
      animationOut={motion.leave}
      animationInTiming={motion.open}
      animationOutTiming={motion.close}
      backdropTransitionInTiming={motion.open}
      backdropTransitionOutTiming={motion.close}
      backdropOpacity={0.55}
      avoidKeyboard
      style={{ margin: 8, marginTop: top + 16, marginBottom: bottom + 16 }}
    >
      <ThemeScope
        style={{
          width: '100%',
          maxWidth: 440,
          alignSelf: 'center',
          flexShrink: 1,
          flexGrow: actions ? 0 : 1,
        }}
      >
        <View className="shrink grow gap-3 rounded-3xl border border-border bg-card p-5">
          {actions ? (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3">
                {heading}
                {children}
                <View className="flex-row flex-wrap gap-2 pt-2">
                  {actions.map((action) => (
                    <Button key={action.label} {...action} className="max-w-full grow" />
                  ))}
                </View>
              </View>
            </ScrollView>
          ) : (
            <>
              <View className="flex-row items-center">
                {heading}
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </>
          )}
        </View>
      </ThemeScope>
    </Modal>
  );
}
