import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, MAX_FONT_SCALE, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MULTILINE_MIN_HEIGHT = 140;

/** For dates, times and signed numbers: the numeric keypads of iOS have no minus sign or colon. */
export const NUMERIC_TEXT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
};

/**
 * A text input with its `label` above, and `error` or `hint` and `counter` below.
 * With `isLabelHidden` the label is only the accessible name. Other props go to the TextInput.
 */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  counter,
  icon,
  leading,
  trailing,
  style,
  frameStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          frameStyle,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {message || counter ? (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            variant="footnote"
            color={error ? 'accent' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {counter ? (
            <Text variant="footnote" color="textSecondary">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, typography }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
