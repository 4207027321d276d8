import { View } from 'react-native';
import { createStyles } from '../theme';
import { Text } from './Text';

/** `tone` is 'neutral' or 'accent'. */
export function Badge({ label, tone = 'neutral', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone], style]}>
      <Text variant="caption" color={tone === 'accent' ? 'accent' : 'textSecondary'}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.sm },
  neutral: { backgroundColor: colors.surfaceVariant },
  accent: { backgroundColor: colors.accentContainer },
}));
