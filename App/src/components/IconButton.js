import { createStyles, TOUCH_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. With `isSelected` set, the button is a toggle. */
export function IconButton({ icon, label, isSelected, color = 'textPrimary', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.button, isSelected && styles.selected, style]}
      {...props}
    >
      <Icon icon={icon} color={isSelected ? 'accent' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentContainer },
}));
