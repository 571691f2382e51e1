import type { ReactElement } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { familyFor } from '@/lib/fonts';

/** The bare input behind Field and SearchList. */
export function TextBox({ className = '', ...input }: TextInputProps): ReactElement {
  const { language, direction } = useWording();
  const isLatinOnly = input.inputMode === 'email' || input.secureTextEntry;
  return (
    <TextInput
      {...input}
      {...(Platform.OS === 'web' && !input.value && { dir: direction })}
      placeholderTextColor={usePalette().muted}
      className={`min-h-12 py-2.5 text-ink ${className}`}
      style={{
        fontSize: 16,
        fontFamily: isLatinOnly ? undefined : familyFor(language.script, false),
        textAlign: direction === 'rtl' ? 'right' : 'left',
        ...(Platform.OS === 'android' && input.multiline && { textAlignVertical: 'top' }),
      }}
    />
  );
}
