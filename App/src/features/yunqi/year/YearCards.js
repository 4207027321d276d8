import { useWindowDimensions, View } from 'react-native';
import { Badge, Text, Touchable } from '../../../components';
import { getDaysBetween } from '../../../domain/calendar';
import { isInPeriod, QI_ELEMENTS } from '../../../domain/yunqi';
import { createStyles, useIsWideLayout, useTheme } from '../../../theme';
import { MovementChip, QiChip } from '../ElementChip';
import { useScaledWindowWidth } from '../useScaledWindowWidth';
import { getMovementKey, getQiKey, getTermKey, useYunqiText } from '../useYunqiText';

// The window width for each card, from which its three facts fit in full rows and in columns.
// The Chinese names are short enough for columns at any width.
const FACT_ROWS_MIN_WIDTH = 360;
const FACT_COLUMNS_MIN_WIDTH = 520;
/** Two cards stack when large text leaves each less than this. */
const MIN_CARD_WIDTH = 150;

function StatusBadge({ result, query }) {
  const { t } = useYunqiText();
  if (isInPeriod(result, query)) return <Badge tone="accent" label={t('card.inEffect')} />;
  const dayCount = getDaysBetween(query.date, result.spanStart);
  if (dayCount < 0) return <Badge label={t('card.ended')} />;
  const key = ['startsToday', 'startsInOneDay'][dayCount] ?? 'startsInDays';
  return <Badge label={t(`card.${key}`, { dayCount })} />;
}

function YearFacts({ result, hasColumns }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const chipsByTermId = {
    annualMovement: (
      <MovementChip movement={result.annualMovement} form="movement" isStacked={hasColumns} />
    ),
    sitian: <QiChip qi={result.sitian} isStacked={hasColumns} />,
    zaiquan: <QiChip qi={result.zaiquan} isStacked={hasColumns} />,
  };
  return (
    <View style={hasColumns ? styles.factColumns : styles.factRows}>
      {Object.entries(chipsByTermId).map(([termId, chip]) => (
        <View key={termId} style={hasColumns ? styles.factColumn : styles.factRow}>
          <Text variant="footnote" color="textSecondary">
            {t(getTermKey(termId))}
          </Text>
          {chip}
        </View>
      ))}
    </View>
  );
}

function CompactYearFacts({ result: { annualMovement, sitian, zaiquan } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useYunqiText();
  const facts = [
    { element: annualMovement.element, text: t(getMovementKey('movement', annualMovement)) },
    { element: QI_ELEMENTS[sitian], text: t('card.governedBy', { qi: t(getQiKey(sitian)) }) },
    { element: QI_ELEMENTS[zaiquan], text: t('card.terminal', { qi: t(getQiKey(zaiquan)) }) },
  ];
  return (
    <View style={styles.bands}>
      {facts.map(({ element, text }) => (
        <View key={text} style={[styles.band, { backgroundColor: colors[element] }]}>
          <Text variant="caption">{text}</Text>
        </View>
      ))}
    </View>
  );
}

function YearCard({ result, query, isPaired, isOpen, onOpen }) {
  const styles = useStyles();
  const { isChinese, getPillarPinyin, formatSpan } = useYunqiText();
  const { fontScale } = useWindowDimensions();
  const availableWidth = useScaledWindowWidth() / (isPaired ? 2 : 1);
  const isCompact = isPaired && availableWidth < FACT_ROWS_MIN_WIDTH;
  const Container = isPaired ? Touchable : View;
  const pressProps = isPaired && { role: 'tab', 'aria-selected': isOpen, onPress: onOpen };
  const badge = <StatusBadge result={result} query={query} />;
  const pinyin = isChinese ? '' : ` · ${getPillarPinyin(result.yearPillar)}`;

  return (
    <Container
      testID="year-card"
      style={[
        styles.card,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
        isCompact && styles.compactCard,
        isPaired && isOpen && styles.openCard,
      ]}
      {...pressProps}
    >
      <View style={styles.header}>
        <Text variant={isCompact ? 'serifHeading' : 'title'}>{result.yearPillar}</Text>
        {!isCompact && (
          <View style={styles.titles}>
            <View style={styles.header}>
              <Text variant="bodyStrong">{result.year + pinyin}</Text>
              {badge}
            </View>
            <Text variant="footnote" color="textSecondary">
              {formatSpan(result)}
            </Text>
          </View>
        )}
        {isCompact && badge}
      </View>
      {isCompact ? (
        <>
          {!isChinese && <Text variant="labelStrong">{result.year + pinyin}</Text>}
          <Text variant="caption" color="textSecondary" style={styles.compactSpan}>
            {formatSpan(result, 'short')}
          </Text>
          <CompactYearFacts result={result} />
        </>
      ) : (
        <YearFacts
          result={result}
          hasColumns={isChinese || availableWidth >= FACT_COLUMNS_MIN_WIDTH}
        />
      )}
    </Container>
  );
}

/** One card, or near a year boundary two, of which the user opens one. */
export function YearCards({ results, query, openYear, onOpenYear }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();
  const isPaired = results.length > 1;
  return (
    <View
      role={isPaired ? 'tablist' : 'group'}
      aria-label={t('card.groupLabel')}
      style={[styles.row, isWide && styles.wideRow]}
    >
      {results.map((result) => (
        <YearCard
          key={result.year}
          result={result}
          query={query}
          isPaired={isPaired}
          isOpen={result.year === openYear}
          onOpen={() => onOpenYear(result.year)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wideRow: { gap: spacing.lg },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactCard: { gap: 0, padding: spacing.sm },
  // Keeps the span on one line at 360 dp.
  compactSpan: { letterSpacing: -0.2 },
  openCard: {
    borderColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flex: 1 },
  bands: {
    gap: spacing.xxs,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  band: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs },
  factColumns: { flexDirection: 'row', gap: spacing.sm },
  factColumn: { flex: 1, gap: spacing.xs },
  factRows: { gap: spacing.xs },
  factRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
