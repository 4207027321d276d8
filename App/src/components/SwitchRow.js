import { Animated, View } from 'react-native';
import { createStyles, SHADOWS } from '../theme';
import { ListRow } from './ListRow';
import { useAnimatedProgress } from './useAnimatedProgress';

const TRACK_WIDTH = 44;
const THUMB_SIZE = 20;
const THUMB_INSET = 3;

/** The picture of a switch. Its parent is the control. */
export function Switch({ value }) {
  const styles = useStyles();
  const translateX = useAnimatedProgress(value ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0);
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, value && styles.thumbOn, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

/** A ListRow that toggles `value` wherever it is pressed. */
export function SwitchRow({ label, value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      trailing={<Switch value={value} />}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, radii, isDark }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.textSecondary : colors.surface,
    boxShadow: SHADOWS.raised,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
