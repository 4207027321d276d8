import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatDateTime,
  formatTime,
  isDateInRange,
  MS_PER_MINUTE,
  toLocalDateTime,
} from '../../domain/calendar';
import {
  calculateDaySchedule,
  calculateTiming,
  getNextOpenings,
  METHOD_IDS,
} from '../../domain/timing';
import { createStyles } from '../../theme';
import { DayTable } from './DayTable';
import { MethodCard } from './MethodCard';
import { SolarTimeCard } from './SolarTimeCard';

/** Each is just under its share of the row, which leaves room for the gaps. */
const CARD_BASIS_BY_COLUMN_COUNT = { 1: '100%', 2: '40%', 4: '21%' };

export function TimingResult({ form, layout, onSelectPoint }) {
  const styles = useStyles();
  const { i18n } = useTranslation();
  const { input, location } = form;
  const timing = useMemo(() => calculateTiming(input), [input]);

  const toClockTime = (instant) => toLocalDateTime(instant, location.getUtcOffsetMinutes(instant));

  const hours = calculateDaySchedule(timing).map((hour) => ({
    ...hour,
    span: [hour.startInstant, hour.endInstant]
      .map((instant) => formatTime(toClockTime(instant)))
      .join(' – '),
  }));

  const nextOpenings = getNextOpenings(timing);

  function formatClockTime(instant) {
    const clockTime = toClockTime(instant);
    return clockTime.startsWith(form.dateTimeFields.date)
      ? formatTime(clockTime)
      : formatDateTime(clockTime, i18n.language, 'monthDay');
  }

  /** Moves the clock to the middle of the hour, or to an end if the middle is out of range. */
  function selectHour({ startInstant, endInstant }) {
    const instant = [
      (startInstant + endInstant) / 2,
      startInstant + MS_PER_MINUTE,
      endInstant - MS_PER_MINUTE,
    ].find((candidate) => isDateInRange(toClockTime(candidate).slice(0, 10)));
    if (instant !== undefined) form.setInstant(instant);
  }

  return (
    <>
      <SolarTimeCard
        timing={timing}
        isEstimate={location.longitude === null}
        clockOccurrenceCount={form.clockOccurrenceCount}
      />
      <View style={styles.cards}>
        {METHOD_IDS.map((methodId) => (
          <MethodCard
            key={methodId}
            methodId={methodId}
            method={timing.methods[methodId]}
            nextOpening={nextOpenings[methodId]}
            formatClockTime={formatClockTime}
            onSelectPoint={onSelectPoint}
            style={{ flexGrow: 1, flexBasis: CARD_BASIS_BY_COLUMN_COUNT[layout.cardColumnCount] }}
          />
        ))}
      </View>
      <DayTable
        hours={hours}
        selectedHourIndex={timing.hourIndex}
        layout={layout}
        onSelectHour={selectHour}
        onSelectPoint={onSelectPoint}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
}));
