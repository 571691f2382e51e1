import type { ReactElement } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { familyFor, leadingOf } from '@/lib/fonts';
import { directionOf, type Language } from '@/lib/languages';

const SIZES = { tab: 10, caption: 12, label: 14, body: 16, heading: 18, title: 20, page: 26 } as const;

/** With larger text chosen, titles grow less, so that the page below them stays in view. Tabs share one row. */
const MOST_GROWTH: Partial<Record<keyof typeof SIZES, number>> = {
  tab: 1,
  heading: 1.6,
  title: 1.4,
  page: 1.2,
};

export const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onFill: 'text-onFill',
  good: 'text-good',
  bad: 'text-bad',
} as const;

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
  /** For text that is not in the interface's language. */
  language?: Language;
}

const isWeb = Platform.OS === 'web';

/** Marks text as being in a language, for screen readers, font choice and direction. */
export const spokenAs = (code: string, dir: 'ltr' | 'rtl'): object =>
  isWeb ? { lang: code, dir } : { accessibilityLanguage: code };

export function AppText({
  size = 'label',
  tone = 'ink',
  bold = false,
  center,
  language,
  className = '',
  ...text
}: Props): ReactElement {
  const wording = useWording();
  const shown = language ?? wording.language;
  const direction = directionOf(shown);
  const fontFamily = familyFor(shown.script, bold);
  // Naskh and Thaana are small for their size.
  const points = SIZES[size] + (fontFamily ? Math.round(SIZES[size] / 9) : 0);
  const mostGrowth = MOST_GROWTH[size] ?? 2;
  // A browser's text size setting reaches only lengths in rem.
  const length = (value: number): number =>
    isWeb ? (`min(${value / 16}rem, ${value * mostGrowth}px)` as unknown as number) : value;
  // A phone mirrors "left" in a right-to-left layout; a browser does not.
  const start = isWeb && wording.direction === 'rtl' ? 'right' : 'left';
  const style: TextStyle = {
    fontSize: length(points),
    lineHeight: length(Math.round(points * leadingOf(shown.script))),
    // In a browser a long word would otherwise push past its row instead of breaking.
    ...(isWeb && { minWidth: 0, maxWidth: '100%' }),
    textAlign: center ? 'center' : start,
    ...(fontFamily ? { fontFamily } : { fontWeight: bold ? '700' : '400' }),
    ...(!isWeb && { writingDirection: direction }),
  };
  return (
    <Text
      {...text}
      {...spokenAs(shown.code, direction)}
      maxFontSizeMultiplier={mostGrowth}
      className={`${TONES[tone]} ${className}`}
      style={style}
    />
  );
}
