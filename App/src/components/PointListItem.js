import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPointCategoryTypes } from '../domain/atlas';
import { createStyles, TOUCH_TARGET_SIZE } from '../theme';
import { Badge } from './Badge';
import { PointDot } from './PointDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A point's names and code, with its category badges. `remark` replaces the badges.
 * `onPress` receives the point code.
 */
export function PointListItem({ point, remark, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('atlas');
  const subtitle = t('subtitle', { pinyin: point.pinyin, nameEn: point.nameEn });
  const categoryNames = getPointCategoryTypes(point).map((type) => t(`category.${type}`));
  const badgeLabels = remark ? [remark] : categoryNames;

  return (
    <Touchable
      aria-label={[`${point.code} ${point.nameZh}`, subtitle, ...badgeLabels].join(', ')}
      onPress={() => onPress(point.code)}
      style={styles.row}
    >
      <PointDot element={point.fiveElement} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="serifStrong">{point.nameZh}</Text>
          <Text variant="labelStrong" color="accent" style={styles.code}>
            {point.code}
          </Text>
          {badgeLabels.map((label) => (
            <Badge key={label} label={label} tone={remark ? 'accent' : 'neutral'} />
          ))}
        </View>
        <Text variant="footnote" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  code: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
