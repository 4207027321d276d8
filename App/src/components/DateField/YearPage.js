import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_YEAR, MIN_YEAR, parseDate } from '../../domain/calendar';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { PickerGrid, PickerHeader } from './PickerParts';

const YEARS_PER_PAGE = 20;
const YEAR_DIGIT_COUNT = 4;
const PAGE_BUTTONS = [
  { yearCount: -100, icon: ChevronsLeft, labelKey: 'previousCentury' },
  { yearCount: -YEARS_PER_PAGE, icon: ChevronLeft, labelKey: 'earlierYears' },
  { yearCount: YEARS_PER_PAGE, icon: ChevronRight, labelKey: 'laterYears' },
  { yearCount: 100, icon: ChevronsRight, labelKey: 'nextCentury' },
];

function getPageStartYear(year) {
  const clampedYear = Math.min(Math.max(year, MIN_YEAR), MAX_YEAR);
  return clampedYear - (clampedYear % YEARS_PER_PAGE);
}

export function YearPage({ selectedYear, onSelect }) {
  const { t } = useTranslation('dateField');
  const [startYear, setStartYear] = useState(getPageStartYear(selectedYear));
  const [yearText, setYearText] = useState('');
  const endYear = Math.min(startYear + YEARS_PER_PAGE - 1, MAX_YEAR);
  const yearRange = { minYear: MIN_YEAR, maxYear: MAX_YEAR };

  const cells = Array.from({ length: YEARS_PER_PAGE }, (_, cellIndex) => {
    const year = startYear + cellIndex;
    if (year > endYear) return null;
    return { text: String(year), isSelected: year === selectedYear, onPress: () => onSelect(year) };
  });

  function changeYearText(text) {
    setYearText(text);
    const { value: firstDate } = parseDate(`${text}-01-01`);
    if (firstDate) onSelect(Number(firstDate.slice(0, YEAR_DIGIT_COUNT)));
  }

  // A valid year leaves this page at once, so four characters that remain are an error.
  const isYearInvalid = yearText.trim().length >= YEAR_DIGIT_COUNT;

  return (
    <>
      <TextField
        label={t('yearLabel')}
        isLabelHidden
        placeholder={t('yearPlaceholder', yearRange)}
        keyboardType="number-pad"
        value={yearText}
        error={isYearInvalid ? t('error.yearOutOfRange', yearRange) : undefined}
        onChangeText={changeYearText}
      />
      <PickerHeader title={startYear === endYear ? String(endYear) : `${startYear} – ${endYear}`}>
        {PAGE_BUTTONS.map(({ yearCount, icon, labelKey }) => {
          const nextStartYear = getPageStartYear(startYear + yearCount);
          return (
            <IconButton
              key={labelKey}
              icon={icon}
              label={t(labelKey)}
              isDisabled={nextStartYear === startYear}
              onPress={() => setStartYear(nextStartYear)}
            />
          );
        })}
      </PickerHeader>
      <PickerGrid columnCount={4} cells={cells} />
    </>
  );
}
