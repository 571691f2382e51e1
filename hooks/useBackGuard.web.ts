import { usePathname } from 'expo-router';
import { useEffect } from 'react';

/** While enabled, the browser's Back is undone and calls `onBack` instead. */
export function useBackGuard(onBack: () => void, isEnabled: boolean): void {
  const pathname = usePathname();
  useEffect(() => {
    if (!isEnabled) return;
    const undo = (event: PopStateEvent): void => {
      event.stopImmediatePropagation();
      if (location.pathname === pathname) return;
      history.forward();
      onBack();
    };
    // Capturing puts this ahead of the router's own listener, which must not see the step.
    addEventListener('popstate', undo, true);
    return () => removeEventListener('popstate', undo, true);
  }, [onBack, isEnabled, pathname]);
}
