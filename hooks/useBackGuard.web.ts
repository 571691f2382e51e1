import { usePathname } from 'expo-router';
import { useEffect } from 'react';

let guard: ((event: PopStateEvent) => void) | undefined;

// The entry file loads this before the router listens, since the router must not see a step that is undone.
addEventListener('popstate', (event) => guard?.(event));

/** While enabled, the browser's Back is undone and calls `onBack` instead. */
export function useBackGuard(onBack: () => void, isEnabled: boolean): void {
  const pathname = usePathname();
  useEffect(() => {
    if (!isEnabled) return;
    guard = (event) => {
      event.stopImmediatePropagation();
      if (location.pathname === pathname) return;
      history.forward();
      onBack();
    };
    return () => {
      guard = undefined;
    };
  }, [onBack, isEnabled, pathname]);
}
