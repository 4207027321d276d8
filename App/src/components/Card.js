import { View } from 'react-native';
import { createStyles } from '../theme';

export function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
