import { useTranslation } from 'react-i18next';
import { MathUtils } from 'three';
import { EntranceView, FloatingBar, PointName, Touchable } from '../../components';
import { getPoint } from '../../domain/atlas';
import { createStyles, SPACING, TOUCH_TARGET_SIZE } from '../../theme';

const CHOOSER_WIDTH = 208;

/** Lists the equally near `pointCodes` beside the tap at `position`, inside the `insets` of `size`. */
export function PointChooser({ pointCodes, position, size, insets, onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const height = pointCodes.length * TOUCH_TARGET_SIZE;
  const isBelowTap = position.y + SPACING.xxl + height <= size.height - insets.bottom;
  const top = isBelowTap ? position.y + SPACING.xxl : position.y - SPACING.xxl - height;
  const maxLeft = size.width - insets.right - CHOOSER_WIDTH - SPACING.sm;
  const left = MathUtils.clamp(position.x - CHOOSER_WIDTH / 2, insets.left + SPACING.sm, maxLeft);

  return (
    <EntranceView style={[styles.chooser, { left, top: Math.max(top, insets.top) }]}>
      <FloatingBar isVertical role="menu" aria-label={t('chooser.label')} style={styles.list}>
        {pointCodes.map((code) => (
          <Touchable
            key={code}
            role="menuitem"
            onPress={() => onSelectPoint(code)}
            style={styles.item}
          >
            <PointName point={getPoint(code)} />
          </Touchable>
        ))}
      </FloatingBar>
    </EntranceView>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  chooser: { position: 'absolute', minWidth: CHOOSER_WIDTH },
  list: { alignItems: 'stretch', borderRadius: radii.lg },
  item: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
