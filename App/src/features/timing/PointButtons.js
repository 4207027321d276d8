import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointDot, Text, Touchable } from '../../components';
import { usePointName } from '../../components/PointName';
import { getPoint } from '../../domain/atlas';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { useTermNames } from './useTermNames';

function getAccessibleName({ nameZh, pinyin, code }, caption) {
  return [`${nameZh} ${pinyin} ${code}`, caption].filter(Boolean).join(', ');
}

/** A method's point as a full-width row, with its `role` ('open', 'coupled'...) at the end. */
export function PointRow({ code, role, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const { hasPinyin } = useTermNames();
  const point = getPoint(code);
  const caption = t(`role.${role}`);
  return (
    <Touchable
      aria-label={getAccessibleName(point, caption)}
      onPress={() => onPress(code)}
      style={styles.row}
    >
      <PointDot element={point.fiveElement} />
      <View style={styles.rowNames}>
        <View style={styles.names}>
          <Text variant="serifStrong">{point.nameZh}</Text>
          <Text variant="footnote" color="textSecondary">
            {code}
          </Text>
        </View>
        {hasPinyin && (
          <Text variant="caption" color="textSecondary">
            {point.pinyin}
          </Text>
        )}
      </View>
      <Text variant="footnote" color="textSecondary">
        {caption}
      </Text>
    </Touchable>
  );
}

/** A compact point, named in the label language, below an optional `caption`. */
export function PointLink({ code, caption, onPress }) {
  const styles = useStyles();
  const getPointName = usePointName();
  const point = getPoint(code);
  return (
    <Touchable
      aria-label={getAccessibleName(point, caption)}
      onPress={() => onPress(code)}
      style={styles.link}
    >
      {caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      <View style={styles.linkLine}>
        <PointDot element={point.fiveElement} size={12} />
        <View style={styles.names}>
          <Text variant="serifSmall">{getPointName(point)}</Text>
          <Text variant="footnote" color="textSecondary">
            {code}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSunken,
  },
  rowNames: { flex: 1 },
  names: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  link: { maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  linkLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
}));
