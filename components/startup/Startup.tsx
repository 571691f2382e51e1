import type { ReactElement, ReactNode } from 'react';
import { useStartup } from '@/hooks/useStartup';
import { ThemeScope } from '../ui/ThemeScope';
import { AppFrame } from './AppFrame';

/** Draws nothing until profile, progress, text and fonts are all at hand, so that nothing flashes. */
export function Startup({ children }: { children: ReactNode }): ReactElement | null {
  if (!useStartup()) return null;
  return (
    <ThemeScope style={{ flex: 1 }}>
      <AppFrame>{children}</AppFrame>
    </ThemeScope>
  );
}
