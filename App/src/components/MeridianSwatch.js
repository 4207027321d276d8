import { View } from 'react-native';
import { createStyles } from '../theme';

export function MeridianSwatch({ color }) {
  return <View style={[useStyles().swatch, { backgroundColor: color }]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  swatch: {
    width: 22,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
