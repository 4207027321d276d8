import { View } from 'react-native';
import { createStyles } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_TEXT_WIDTH = 360;

/** An empty or error state that says what to do next. `onAction` adds a button. */
export function EmptyState({ icon, title, message, actionLabel, onAction, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.iconBackground}>
        <Icon icon={icon} size="xl" color="textSecondary" />
      </View>
      {title && (
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
      )}
      {message && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {onAction && (
        <Button label={actionLabel} variant="primary" onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  iconBackground: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  action: { marginTop: spacing.sm },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: 'center' },
}));
