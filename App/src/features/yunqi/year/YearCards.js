import { View } from 'react-native';
import { Badge, Text, Touchable } from '../../../components';
import { getDaysBetween } from '../../../domain/calendar';
import { isInPeriod } from '../../../domain/yunqi';
import { createStyles, useIsWideLayout } from '../../../theme';
import { MovementChip, QiChip } from '../ElementChip';
import { getMovementKey, getQiKey, getTermKey, useYunqiText } from '../useYunqiText';

const FACT_MIN_WIDTH = 88;

function StatusBadge({ result, query }) {
  const { t } = useYunqiText();
  if (isInPeriod(result, query)) return <Badge tone="accent" label={t('card.inEffect')} />;
  const dayCount = getDaysBetween(query.date, result.spanStart);
  if (dayCount < 0) return <Badge label={t('card.ended')} />;
  const key = ['startsToday', 'startsInOneDay'][dayCount] ?? 'startsInDays';
  return <Badge label={t(`card.${key}`, { dayCount })} />;
}

function YearFacts({ result, isStacked }) {
  const styles = useStyles();
  const { t, getPaired } = useYunqiText();
  const chipsByTermId = {
    annualMovement: (
      <MovementChip movement={result.annualMovement} form="movement" isStacked={isStacked} />
    ),
    sitian: <QiChip qi={result.sitian} isStacked={isStacked} />,
    zaiquan: <QiChip qi={result.zaiquan} isStacked={isStacked} />,
  };
  return (
    <View style={styles.facts}>
      {Object.entries(chipsByTermId).map(([termId, chip]) => (
        <View key={termId} style={styles.fact}>
          <Text variant="footnote" color="textSecondary">
            {isStacked ? t(getTermKey(termId)) : getPaired(getTermKey(termId))}
          </Text>
          {chip}
        </View>
      ))}
    </View>
  );
}

function CompactYearFacts({ result }) {
  const { t } = useYunqiText();
  return (
    <View>
      <Text variant="label">{t(getMovementKey('movement', result.annualMovement))}</Text>
      <Text variant="footnote">{t('card.governedBy', { qi: t(getQiKey(result.sitian)) })}</Text>
    </View>
  );
}

function YearCard({ result, query, isPaired, isOpen, onOpen }) {
  const styles = useStyles();
  const { isChinese, getPillarPinyin, formatSpan } = useYunqiText();
  const isWide = useIsWideLayout();
  const isCompact = isPaired && !isWide;
  const Container = isPaired ? Touchable : View;
  const pressProps = isPaired && { role: 'tab', 'aria-selected': isOpen, onPress: onOpen };
  const pinyin = isChinese ? '' : ` · ${getPillarPinyin(result.yearPillar)}`;

  return (
    <Container
      testID="year-card"
      style={[styles.card, isCompact && styles.compactCard, isPaired && isOpen && styles.openCard]}
      {...pressProps}
    >
      <View style={styles.header}>
        <Text variant={isCompact ? 'serifHeading' : 'title'}>{result.yearPillar}</Text>
        {!isCompact && (
          <View style={styles.titles}>
            <Text variant="bodyStrong">{result.year + pinyin}</Text>
            <Text variant="footnote" color="textSecondary">
              {formatSpan(result)}
            </Text>
          </View>
        )}
        <StatusBadge result={result} query={query} />
      </View>
      {isCompact ? (
        <>
          <Text variant="labelStrong">{result.year + pinyin}</Text>
          <CompactYearFacts result={result} />
          <Text variant="caption" color="textSecondary">
            {formatSpan(result)}
          </Text>
        </>
      ) : (
        <YearFacts result={result} isStacked={!isWide || isPaired} />
      )}
    </Container>
  );
}

/** One card, or near a year boundary two, of which the user opens one. */
export function YearCards({ results, query, openYear, onOpenYear }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isPaired = results.length > 1;
  return (
    <View
      role={isPaired ? 'tablist' : 'group'}
      aria-label={t('card.groupLabel')}
      style={styles.row}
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
  row: { flexDirection: 'row', gap: spacing.lg },
  card: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactCard: { gap: spacing.xxs, padding: spacing.md },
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
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flex: 1, minWidth: FACT_MIN_WIDTH, gap: spacing.xs },
}));
