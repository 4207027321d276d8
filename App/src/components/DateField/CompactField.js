import { useWindowDimensions } from 'react-native';
import { createStyles, MAX_FONT_SCALE } from '../../theme';
import { NUMERIC_TEXT_PROPS, TextField } from '../TextField';

/**
 * A TextField for a screen header, with a hidden label.
 * It is `controlsWidth` plus `textWidth` wide; `textWidth` grows with the system font size.
 */
export function CompactField({ textWidth, controlsWidth, style, ...fieldProps }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = controlsWidth + textWidth * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <TextField
      {...NUMERIC_TEXT_PROPS}
      isLabelHidden
      selectTextOnFocus
      style={[styles.field, { width }, style]}
      frameStyle={styles.frame}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  field: { maxWidth: '100%' },
  frame: { gap: 0, paddingLeft: 0, backgroundColor: colors.surface },
  input: {
    marginLeft: -spacing.xs,
    paddingLeft: 0,
    paddingRight: 0,
    fontFamily: typography.bodyMedium.fontFamily,
  },
}));
