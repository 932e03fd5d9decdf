import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, type EmitterSubscription } from 'react-native';

const listeners = new Set<() => void>();
let systemSubscription: EmitterSubscription | undefined;
let isMotionReduced = false;

function setIsMotionReduced(isEnabled: boolean): void {
  isMotionReduced = isEnabled;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    systemSubscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) systemSubscription?.remove();
  };
}

/** Follows the system setting. All callers share one native subscription. */
export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isMotionReduced);
}
