import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../components';
import { createStyles, TOUCH_TARGET_SIZE, useTheme } from '../../theme';

/** With `isElementShown` the cell is tinted with the point's element, and names it. */
export function PointCell({ point, roleLabel, isElementShown, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('atlas');
  const caption = isElementShown
    ? `${point.code} · ${t(`element.${point.fiveElement}`)}`
    : point.code;

  return (
    <Touchable
      aria-label={`${roleLabel}, ${point.nameZh} ${point.pinyin}, ${caption}`}
      onPress={() => onPress(point.code)}
      style={[styles.cell, isElementShown && { backgroundColor: colors[point.fiveElement] }]}
    >
      <Text variant="serifSmall">{point.nameZh}</Text>
      <Text variant="caption">{point.pinyin}</Text>
      <Text variant="caption">{caption}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  cell: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceSunken,
  },
}));
