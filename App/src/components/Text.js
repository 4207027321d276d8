import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../theme';

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colours. */
export function Text({ variant = 'body', color = 'textPrimary', style, ...props }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
