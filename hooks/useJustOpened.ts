import { useEffect, useState } from 'react';
import { TIMINGS } from '@/constants/timings';

/** True for a moment after mounting, while the second half of the double tap that led here may still land. */
export function useJustOpened(isEnabled: boolean): boolean {
  const [isFresh, setFresh] = useState(isEnabled);
  useEffect(() => {
    if (!isFresh) return;
    const timer = setTimeout(() => setFresh(false), TIMINGS.doubleTap);
    return () => clearTimeout(timer);
  }, [isFresh]);
  return isFresh;
}
