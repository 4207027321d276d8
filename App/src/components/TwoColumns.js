import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../theme';

/** Below the wide layout's breakpoint, so that a tablet in portrait also gets two columns. */
const MIN_WINDOW_WIDTH = 720;

/** Lays out `left` and `right` side by side in a wide window, and stacked in a narrow one. */
export function TwoColumns({ left, right }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_WINDOW_WIDTH;
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
}));
