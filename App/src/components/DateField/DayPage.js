import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createDate,
  formatDate,
  getDaysInMonth,
  getWeekday,
  isDateInRange,
  modulo,
} from '../../domain/calendar';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { PickerGrid, PickerHeader } from './PickerParts';

const DAYS_PER_WEEK = 7;
/** Every month shows six weeks, so that the paging buttons do not move. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;
const FIRST_WEEKDAYS = { en: 0, zh: 1 };

export function DayPage({ year, month, today, selectedDate, onSelect, onShowMonth, onShowYears }) {
  const { t, i18n } = useTranslation('dateField');
  const firstWeekday = FIRST_WEEKDAYS[i18n.language];
  const firstDate = createDate(year, month, 1);
  const gapCount = modulo(getWeekday(firstDate) - firstWeekday, DAYS_PER_WEEK);

  const cells = Array.from({ length: CELL_COUNT }, (_, cellIndex) => {
    const day = cellIndex - gapCount + 1;
    if (day < 1 || day > getDaysInMonth(year, month)) return null;
    const date = createDate(year, month, day);
    return {
      text: String(day),
      label: formatDate(date, i18n.language),
      isSelected: date === selectedDate,
      isToday: date === today,
      onPress: () => onSelect(date),
    };
  });

  function renderMonthButton(monthCount, icon, label) {
    const date = createDate(year, month + monthCount, 1);
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!isDateInRange(date)}
        onPress={() => onShowMonth(date)}
      />
    );
  }

  return (
    <>
      <PickerHeader
        title={formatDate(firstDate, i18n.language, 'yearMonth')}
        onTitlePress={onShowYears}
      >
        {renderMonthButton(-1, ChevronLeft, t('previousMonth'))}
        {renderMonthButton(1, ChevronRight, t('nextMonth'))}
      </PickerHeader>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
          <Text key={columnIndex} variant="caption" color="textSecondary" style={styles.weekday}>
            {t(`weekday.${(firstWeekday + columnIndex) % DAYS_PER_WEEK}`)}
          </Text>
        ))}
      </View>
      <PickerGrid columnCount={DAYS_PER_WEEK} cells={cells} />
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
});
