import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function Header({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" size="page" bold className="pb-1 pt-4">
      {title}
    </AppText>
  );
}
