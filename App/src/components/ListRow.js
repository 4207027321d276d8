import { View } from 'react-native';
import { createStyles, TOUCH_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of `icon` or `leading`, `label` over `description`, and `trailing`. */
export function ListRow({
  label,
  description,
  icon,
  leading,
  trailing,
  color = 'textPrimary',
  style,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {description ? (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
