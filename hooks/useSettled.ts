import { useEffect, useState } from 'react';
import { TIMINGS } from '@/constants/timings';

/** False for a moment after mounting, while the second half of the double tap that led here may still land. */
export function useSettled(): boolean {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), TIMINGS.doubleTap);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
