import { View } from 'react-native';
import { createStyles, useIsWideLayout } from '../theme';

/** Lays out `left` and `right` side by side in a wide window, and stacked in a narrow one. */
export function TwoColumns({ left, right }) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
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
