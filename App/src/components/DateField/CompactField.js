import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { createStyles, MAX_FONT_SCALE, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { Text } from '../Text';

/**
 * A one-line input for a screen header, between `leading` and `trailing`, with `error` below.
 * It is `controlsWidth` plus `textWidth` wide; `textWidth` grows with the system font size.
 */
export function CompactField({
  label,
  error,
  leading,
  trailing,
  textWidth,
  controlsWidth,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const width = controlsWidth + textWidth * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.field, { width }, style]}>
      <View style={[styles.frame, isFocused && styles.focused, error ? styles.invalid : null]}>
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          returnKeyType="done"
          selectionColor={colors.accent}
          selectTextOnFocus
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="footnote" color="accent">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, typography }) => ({
  field: { maxWidth: '100%', gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: typography.bodyMedium.fontFamily,
    fontSize: typography.bodyMedium.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
