import NativeSlider from '@react-native-community/slider';
import { View } from 'react-native';
import { createStyles, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Text } from './Text';

/** A slider under a row with its `label` and `valueText`. */
export function Slider({ label, valueText, value, min, max, step = 1, onChange, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={style}>
      <View style={styles.header}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="label" color="textSecondary">
          {valueText}
        </Text>
      </View>
      <NativeSlider
        // The library passes props straight to its native view, which has no `aria-label`.
        accessibilityLabel={label}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE },
}));
