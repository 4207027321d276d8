import { Animated } from 'react-native';
import { useAnimatedProgress } from './useAnimatedProgress';

/** Fades in when mounted, sliding from `offsetX` and `offsetY` (dp). */
export function EntranceView({ offsetX = 0, offsetY = 0, style, ...props }) {
  const progress = useAnimatedProgress(1, 0);
  const interpolateOffset = (offset) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  const transform = [
    { translateX: interpolateOffset(offsetX) },
    { translateY: interpolateOffset(offsetY) },
  ];
  return <Animated.View style={[style, { opacity: progress, transform }]} {...props} />;
}
