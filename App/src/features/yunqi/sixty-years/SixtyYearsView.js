import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, IconButton, Notice, Text } from '../../../components';
import { MAX_YEAR, MIN_YEAR } from '../../../domain/calendar';
import { getCyclePatterns, matchesFilters } from '../../../domain/yunqi';
import { createStyles } from '../../../theme';
import { useScaledWindowWidth } from '../useScaledWindowWidth';
import { useYunqiText } from '../useYunqiText';
import { CycleFilters } from './CycleFilters';
import { YearCell } from './YearCell';

const FIVE_COLUMN_MIN_WIDTH = 320;
const TEN_COLUMN_MIN_WIDTH = 700;
const FULL_NAME_CELL_MIN_WIDTH = 1180;

/** With 5 or 10 columns, the years of a column share their annual movement's element. */
function getColumnCount(windowWidth) {
  if (windowWidth >= TEN_COLUMN_MIN_WIDTH) return 10;
  return windowWidth >= FIVE_COLUMN_MIN_WIDTH ? 5 : 3;
}

export function SixtyYearsView({ openYear, onOpenYear }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const windowWidth = useScaledWindowWidth();
  const [cycleYear, setCycleYear] = useState(openYear);
  const [filters, setFilters] = useState({});

  const patterns = getCyclePatterns(cycleYear);
  const firstYear = patterns[0].year;
  const lastYear = patterns.at(-1).year;
  const matchCount = patterns.filter((pattern) => matchesFilters(pattern, filters)).length;
  const isFiltered = Object.values(filters).some(Boolean);
  const columnCount = getColumnCount(windowWidth);

  return (
    <>
      <Card style={styles.filters}>
        <CycleFilters filters={filters} onChange={setFilters} />
      </Card>
      <View style={styles.toolbar}>
        <View style={styles.group}>
          <IconButton
            icon={ChevronLeft}
            label={t('sixtyYears.previousCycle')}
            isDisabled={firstYear <= MIN_YEAR}
            onPress={() => setCycleYear(firstYear - 1)}
          />
          <Text role="heading" variant="heading">
            {t('span', { start: firstYear, end: lastYear })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('sixtyYears.nextCycle')}
            isDisabled={lastYear >= MAX_YEAR}
            onPress={() => setCycleYear(lastYear + 1)}
          />
        </View>
        {isFiltered && (
          <View style={styles.group}>
            <Text aria-live="polite" variant="label" color="textSecondary">
              {t('sixtyYears.matchCount', { matchCount })}
            </Text>
            <Button
              variant="text"
              label={t('sixtyYears.clearFilters')}
              onPress={() => setFilters({})}
            />
          </View>
        )}
      </View>
      {filters.label && (
        <Notice
          title={t('sixtyYears.labelTitle', { name: t(`term.${filters.label}.name`) })}
          message={t(`term.${filters.label}.definition`)}
        />
      )}
      {matchCount === 0 && <Notice tone="warning" message={t('sixtyYears.noMatch')} />}
      <View style={styles.grid}>
        {patterns.map((pattern) => (
          <View key={pattern.year} style={[styles.cellSlot, { width: `${100 / columnCount}%` }]}>
            <YearCell
              pattern={pattern}
              isMatching={matchesFilters(pattern, filters)}
              isOpen={pattern.year === openYear}
              hasFullNames={windowWidth >= FULL_NAME_CELL_MIN_WIDTH}
              onPress={() => onOpenYear(pattern.year)}
            />
          </View>
        ))}
      </View>
      <Text variant="footnote" color="textSecondary">
        {t('sixtyYears.legend')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { paddingVertical: spacing.md, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cellSlot: { padding: spacing.xxs },
}));
