import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createDate, formatDate, getDateParts, getDeviceDate } from '../../domain/calendar';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { useCurrentTime } from '../useCurrentTime';
import { DayPage } from './DayPage';
import { PickerGrid, PickerHeader } from './PickerParts';
import { YearPage } from './YearPage';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Pages of days, with a jump through a page of years and then a page of months. */
export function CalendarPicker({ selectedDate, onSelect }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('dateField');
  const today = getDeviceDate(useCurrentTime());
  const [page, setPage] = useState({ type: 'days', ...getDateParts(selectedDate ?? today) });
  const { type, year, month } = page;

  const showYears = () => setPage({ type: 'years', year, month });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {type === 'days' && (
        <DayPage
          year={year}
          month={month}
          today={today}
          selectedDate={selectedDate}
          onSelect={onSelect}
          onShowMonth={(date) => setPage({ type: 'days', ...getDateParts(date) })}
          onShowYears={showYears}
        />
      )}
      {type === 'years' && (
        <YearPage
          selectedYear={year}
          onSelect={(nextYear) => setPage({ type: 'months', year: nextYear, month })}
        />
      )}
      {type === 'months' && (
        <>
          <PickerHeader title={String(year)} onTitlePress={showYears} />
          <PickerGrid
            columnCount={3}
            cells={MONTHS.map((cellMonth) => ({
              text: formatDate(createDate(year, cellMonth, 1), i18n.language, 'month'),
              isSelected: cellMonth === month,
              onPress: () => setPage({ type: 'days', year, month: cellMonth }),
            }))}
          />
        </>
      )}
      <Button label={t('today')} variant="text" onPress={() => onSelect(today)} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));
