import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useChosenId, useQuestion } from '@/hooks/useQuestion';
import { languageOf } from '@/lib/languages';
import { pick } from '@/stores/quizStore';
import { AppText } from '../ui/AppText';
import { VerdictMark } from '../ui/VerdictMark';

const LOOKS = {
  open: { box: 'border-border bg-card', tone: 'ink' },
  right: { box: 'border-good bg-goodSoft', tone: 'good' },
  wrong: { box: 'border-bad bg-badSoft', tone: 'bad' },
  passed: { box: 'border-border bg-card', tone: 'muted' },
} as const;

function stateOf(optionId: number, answerId: number, chosenId?: number): keyof typeof LOOKS {
  if (chosenId === undefined) return 'open';
  if (optionId === answerId) return 'right';
  return optionId === chosenId ? 'wrong' : 'passed';
}

export function OptionButton({ position }: { position: number }): ReactElement {
  const { word, options, inEnglish } = useQuestion().question;
  const option = options[position];
  const state = stateOf(option.word.id, word.id, useChosenId());
  const { box, tone } = LOOKS[state];
  return (
    <Pressable
      role="button"
      testID="option"
      disabled={state !== 'open'}
      onPress={() => pick(position)}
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
