import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { languageOf } from '@/lib/languages';
import type { Option } from '@/src/core/domain/questions';
import { pick } from '@/stores/quizStore';
import { AppText } from '../ui/AppText';
import { VerdictMark } from '../ui/VerdictMark';

const LOOKS = {
  open: { box: 'border-border bg-card', tone: 'ink' },
  right: { box: 'border-good bg-goodSoft', tone: 'good' },
  wrong: { box: 'border-bad bg-badSoft', tone: 'bad' },
  passed: { box: 'border-border bg-card', tone: 'muted' },
} as const;

export type OptionState = keyof typeof LOOKS;

interface Props {
  option: Option;
  inEnglish: boolean;
  state: OptionState;
}

export function OptionButton({ option, inEnglish, state }: Props): ReactElement {
  const { box, tone } = LOOKS[state];
  return (
    <Pressable
      role="button"
      testID="option"
      disabled={state !== 'open'}
      onPress={() => pick(option.word.id)}
      className={`min-h-[52px] flex-row items-center gap-2 rounded-2xl border px-4 py-2 active:opacity-80 ${box}`}
    >
      <AppText size="body" tone={tone} className="flex-1" language={inEnglish ? languageOf('en') : undefined}>
        {option.meaning}
      </AppText>
      {/* The mark's room is always kept, so that the text does not wrap anew. */}
      <View className="w-5">
        {(state === 'right' || state === 'wrong') && <VerdictMark isRight={state === 'right'} />}
      </View>
    </Pressable>
  );
}
