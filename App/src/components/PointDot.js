import { View } from 'react-native';
import { createStyles, POINT_COLORS } from '../theme';

/** The marker colour of a point whose five-element id is `element` (null for none). */
export function PointDot({ element, size = 14, testID }) {
  const color = POINT_COLORS[element ?? 'none'];
  return (
    <View
      testID={testID}
      style={[useStyles().dot, { width: size, height: size, backgroundColor: color }]}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.outline },
}));
