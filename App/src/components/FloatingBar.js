import { View } from 'react-native';
import { createStyles, ThemeProvider, TOUCH_TARGET_SIZE, VIEWPORT_COLORS } from '../theme';

/** A pill that floats over the 3D viewport. Its children are always dark-themed, as the viewport is. */
export function FloatingBar({ isVertical = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <ThemeProvider isDark>
      <View style={[styles.bar, isVertical && styles.vertical, style]} {...props}>
        {children}
      </View>
    </ThemeProvider>
  );
}

const useStyles = createStyles(() => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: TOUCH_TARGET_SIZE / 2 + 1,
    borderWidth: 1,
    borderColor: VIEWPORT_COLORS.controlBorder,
    backgroundColor: VIEWPORT_COLORS.controlSurface,
  },
  vertical: { flexDirection: 'column' },
}));
