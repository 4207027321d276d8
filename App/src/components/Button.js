import { ActivityIndicator } from 'react-native';
import { createStyles, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'textPrimary', text: 'accent' };

/** `variant` is 'primary', 'secondary' or 'text'. */
export function Button({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <Text variant="bodyMedium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceVariant },
  text: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
