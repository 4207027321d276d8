import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { TRANSITION_DURATION_MS } from './tokens';

const MotionContext = createContext(false);

export function MotionProvider({ children }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <MotionContext value={isMotionReduced}>{children}</MotionContext>;
}

export function useIsMotionReduced() {
  return useContext(MotionContext);
}

/** Milliseconds for a panel, dialog or toast. Never 0, which animation libraries read as unset. */
export function useTransitionDuration() {
  return useIsMotionReduced() ? 1 : TRANSITION_DURATION_MS;
}
