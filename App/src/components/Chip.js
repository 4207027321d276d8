import { View } from 'react-native';
import { createStyles, TOUCH_TARGET_SIZE } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A pill with an optional `leading` element. With `onPress` it is a button, and with `isSelected`
 * also set, a checkbox. Its touch target supplies the gap between rows, so set only `columnGap`.
 */
export function Chip({ label, leading, isSelected, onPress, ...props }) {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {leading}
      <Text variant="label" color={isSelected ? 'surface' : 'textPrimary'} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return (
      <View style={styles.target} {...props}>
        {pill}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }) {
  return <View style={[useStyles().group, style]} {...props} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
