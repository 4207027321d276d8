import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { MAX_YEAR, MIN_YEAR } from '../../../domain/calendar';
import { QI_ELEMENTS } from '../../../domain/yunqi';
import { createStyles, useTheme } from '../../../theme';
import { getMovementKey, getQiKey, getTermKey, useYunqiText } from '../useYunqiText';

const STAR_SIZE = 10;

/** A year of the cycle. One that is outside the filters loses its colours but keeps its position. */
export function YearCell({ pattern, isMatching, isOpen, hasFullNames, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, isChinese, getPillarPinyin } = useYunqiText();
  const { year, yearPillar, annualMovement, sitian, labels } = pattern;
  const textProps = { color: isMatching ? 'textPrimary' : 'textSecondary', style: styles.text };
  const getFill = (element) => isMatching && { backgroundColor: colors[element] };
  const starColor = isMatching ? colors.accent : colors.outline;
  const pinyin = getPillarPinyin(yearPillar);
  const accessibleName = [
    `${year} ${isChinese ? yearPillar : pinyin}`,
    t(getMovementKey('movement', annualMovement)),
    t('card.governedBy', { qi: t(getQiKey(sitian)) }),
    ...labels.map((label) => t(getTermKey(label))),
    ...(isMatching ? [] : [t('sixtyYears.notMatching')]),
  ].join(t('listSeparator'));

  return (
    <Touchable
      aria-label={accessibleName}
      isDisabled={year < MIN_YEAR || year > MAX_YEAR}
      onPress={onPress}
      style={[styles.cell, isMatching && styles.matchingCell, isOpen && styles.openCell]}
    >
      <View style={styles.names}>
        <Text variant="serifStrong" {...textProps}>
          {yearPillar}
        </Text>
        <Text variant="caption" {...textProps}>
          {isChinese ? year : [year, pinyin].join(hasFullNames ? ' ' : '\n')}
        </Text>
      </View>
      <View style={[styles.band, getFill(annualMovement.element)]}>
        <Text variant="caption" {...textProps}>
          {t(getMovementKey(isChinese ? 'movement' : 'shortTone', annualMovement))}
        </Text>
      </View>
      <View style={[styles.band, getFill(QI_ELEMENTS[sitian])]}>
        <Text variant="caption" {...textProps}>
          {t(hasFullNames ? getQiKey(sitian) : `qi.${sitian}.short`)}
        </Text>
      </View>
      {labels.length > 0 && (
        <View style={styles.star}>
          <Star size={STAR_SIZE} color={starColor} fill={starColor} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  cell: {
    flexGrow: 1,
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  matchingCell: { borderColor: colors.border, backgroundColor: colors.surface },
  openCell: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  names: { flexGrow: 1, paddingVertical: spacing.xs },
  band: { paddingVertical: spacing.xxs },
  text: { textAlign: 'center' },
  star: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
}));
