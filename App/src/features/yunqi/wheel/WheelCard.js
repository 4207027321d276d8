import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card, IconButton, Text } from '../../../components';
import { getStepIndices, getYearTerms, isInPeriod } from '../../../domain/yunqi';
import { createStyles } from '../../../theme';
import { useOpenGlossary } from '../glossary/GlossaryProvider';
import { TimeZoneNote } from '../TimeZoneNote';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { useYunqiText } from '../useYunqiText';
import { WheelLegend } from './WheelLegend';
import { YearWheel } from './YearWheel';

const MAX_WHEEL_SIZE = 572;
const LEGEND_COLUMN_MIN_WIDTH = 140;

function getLegendColumnCount(width) {
  return [4, 2].find((columnCount) => width >= columnCount * LEGEND_COLUMN_MIN_WIDTH) ?? 1;
}

export function WheelCard({ result, options, query, stepIndices, onSelectStep, onChangeDate }) {
  const styles = useStyles();
  const { t, getPaired, formatDay } = useYunqiText();
  const openGlossary = useOpenGlossary();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const [size, handleLayout] = useMeasuredWidth();
  // The dragged date stays here until release, so a drag renders nothing outside this card.
  const [previewDate, setPreviewDate] = useState(null);
  const terms = useMemo(() => getYearTerms(result.year, options), [result.year, options]);

  const isInYear = isInPeriod(result, query);
  const shownQuery = previewDate ? { date: previewDate } : query;
  const shownIndices = previewDate ? getStepIndices(result, shownQuery) : stepIndices;
  const term = terms.find((period) => isInPeriod(period, shownQuery));
  const dateText = formatDay(shownQuery.date);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('wheel.title')}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {term
              ? `${dateText} · ${getPaired(`calendar:solarTerm.${term.name}`)}`
              : t('wheel.outsideYear', { date: dateText })}
          </Text>
        </View>
        <IconButton
          icon={BookOpen}
          label={t('glossary.title')}
          color="textSecondary"
          onPress={() => openGlossary()}
        />
      </View>
      <View style={styles.wheelRow}>
        <View
          testID="wheel-frame"
          style={[styles.wheelFrame, { maxWidth: Math.min(MAX_WHEEL_SIZE, windowHeight) }]}
          onLayout={handleLayout}
        >
          {size > 0 && (
            <YearWheel
              size={size}
              result={result}
              terms={terms}
              date={isInYear ? query.date : null}
              previewDate={previewDate}
              stepIndices={shownIndices}
              onSelectStep={onSelectStep}
              onPreviewDate={setPreviewDate}
              onChangeDate={onChangeDate}
            />
          )}
        </View>
      </View>
      <WheelLegend
        result={result}
        stepIndices={shownIndices}
        columnCount={getLegendColumnCount(size / fontScale)}
      />
      <View>
        <Text variant="footnote" color="textSecondary">
          {t('wheel.hint')}
        </Text>
        <TimeZoneNote date={query.date} options={options} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  wheelRow: {
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.md,
  },
  wheelFrame: { width: '100%', aspectRatio: 1 },
}));
