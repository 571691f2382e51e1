import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Motion stays off until the system has said that it is welcome. */
const useSetting = create<{ isReduced: boolean }>(() => ({ isReduced: true }));

const update = (isReduced: boolean): void => useSetting.setState({ isReduced });

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

export const useReducedMotion = (): boolean => useSetting(({ isReduced }) => isReduced);
