import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTransitionDuration } from '../theme';

/** Returns an Animated value that starts at `initialValue` and eases to each new `targetValue`. */
export function useAnimatedProgress(targetValue, initialValue = targetValue) {
  const duration = useTransitionDuration();
  const [progress] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: targetValue,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, targetValue, duration]);

  return progress;
}
