import type { ReactElement } from 'react';
import { languageOf } from '@/lib/languages';
import type { Surah } from '@/src/core/domain/word';
import { AppText } from '../ui/AppText';

export function SurahName({ surah }: { surah: Surah }): ReactElement {
  return (
    <AppText size="body" bold language={languageOf('en')}>
      {surah.nameTranslit}
    </AppText>
  );
}
