import { View } from 'react-native';
import { createStyles, SHADOWS, TOUCH_TARGET_SIZE, useFontScale } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is `[{ value, label }]`; `label` names the whole control for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, fontScale > 1 ? styles.sizedByLabel : styles.equal]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  equal: { flex: 1 },
  // At large text sizes, equal widths would break a long word.
  sizedByLabel: { flexGrow: 1, flexShrink: 1 },
  target: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
  label: { textAlign: 'center' },
}));
