import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  addDays,
  formatDate,
  isDateInRange,
  MAX_YEAR,
  MIN_YEAR,
  parseDate,
} from '../../domain/calendar';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { CalendarPicker } from './CalendarPicker';
import { CompactField } from './CompactField';

const TEXT_WIDTHS = { full: 124, short: 88 };
const DIALOG_WIDTH = 380;

/**
 * A date that is typed or picked from a calendar. `value` is 'YYYY-MM-DD' or null.
 * While the typed text is invalid, the field shows why and calls `onChange(null)`.
 * `hasStepButtons` adds previous-day and next-day buttons. With `dateStyle` 'short' the field
 * starts at its least width, and `style` should let it grow.
 */
export function DateField({ value, onChange, hasStepButtons = false, dateStyle = 'full', style }) {
  const { t, i18n } = useTranslation('dateField');
  const [draft, setDraft] = useState(null);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);

  // A value set from outside replaces whatever was typed.
  const activeDraft = draft?.value === value ? draft : null;
  const formattedValue = value === null ? '' : formatDate(value, i18n.language, dateStyle);
  const error =
    activeDraft?.errorCode &&
    t(`error.${activeDraft.errorCode}`, {
      minYear: MIN_YEAR,
      maxYear: MAX_YEAR,
      dayCount: activeDraft.dayCount,
    });

  function changeText(text) {
    const nextDraft = { text, value: null, ...parseDate(text) };
    setDraft(nextDraft);
    onChange(nextDraft.value);
  }

  function discardValidDraft() {
    if (value !== null) setDraft(null);
  }

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarVisible(true);
  }

  function selectDate(date) {
    setDraft(null);
    setIsCalendarVisible(false);
    onChange(date);
  }

  function renderStepButton(dayCount, icon, label) {
    if (!hasStepButtons) return null;
    const date = value && addDays(value, dayCount);
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!date || !isDateInRange(date)}
        onPress={() => selectDate(date)}
      />
    );
  }

  return (
    <>
      <CompactField
        label={t('label')}
        placeholder={t('placeholder')}
        value={activeDraft?.text ?? formattedValue}
        error={error}
        onChangeText={changeText}
        onBlur={discardValidDraft}
        textWidth={TEXT_WIDTHS[dateStyle]}
        controlsWidth={TOUCH_TARGET_SIZE * (hasStepButtons ? 3 : 1)}
        leading={
          <>
            {renderStepButton(-1, ChevronLeft, t('previousDay'))}
            <IconButton icon={Calendar} label={t('openCalendar')} onPress={openCalendar} />
          </>
        }
        trailing={renderStepButton(1, ChevronRight, t('nextDay'))}
        style={style}
      />
      <Dialog
        isVisible={isCalendarVisible}
        title={t('calendarTitle')}
        maxWidth={DIALOG_WIDTH}
        isScrollable={false}
        onClose={() => setIsCalendarVisible(false)}
      >
        <CalendarPicker selectedDate={value} onSelect={selectDate} />
      </Dialog>
    </>
  );
}
