import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_TARGET_SIZE } from '../../../theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The invisible touch target over the marker. It stays at `position` during a drag, and reports
 * the dragged position. `onStep` receives 1 or -1 from a screen reader.
 */
export function MarkerHandle({
  position,
  label,
  valueText,
  onMove,
  onRelease,
  onFinalize,
  onStep,
}) {
  const getDraggedPosition = ({ translationX, translationY }) => ({
    x: position.x + translationX,
    y: position.y + translationY,
  });
  const pan = Gesture.Pan()
    .withTestId('wheel-marker-pan')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => onMove(getDraggedPosition(event)))
    .onEnd((event, isCompleted) => isCompleted && onRelease(getDraggedPosition(event)))
    .onFinalize(onFinalize);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.handle, { left: position.x, top: position.y }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
  },
});
