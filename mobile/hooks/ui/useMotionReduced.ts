import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Still until the phone has answered.
const useMotionStore = create(() => ({ reduced: true }));

const setReduced = (reduced: boolean): void => useMotionStore.setState({ reduced });
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function useMotionReduced(): boolean {
  return useMotionStore((state) => state.reduced);
}
