import X from 'lucide-react-native/icons/x';
import { createStyles, TOUCH_TARGET_SIZE } from '../theme';
import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Names something that is active in the viewport. Pressing opens it, and the cross ends it. */
export function StatusPill({ icon, leading, label, dismissLabel, onPress, onDismiss }) {
  const styles = useStyles();
  return (
    <FloatingBar style={styles.pill}>
      <Touchable onPress={onPress} style={styles.content}>
        {icon && <Icon icon={icon} size="sm" />}
        {leading}
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton icon={X} label={dismissLabel} color="textSecondary" onPress={onDismiss} />
    </FloatingBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pill: { flexShrink: 1, maxWidth: '100%' },
  content: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  label: { flexShrink: 1 },
}));
