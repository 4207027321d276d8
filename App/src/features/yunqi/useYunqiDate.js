import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../components/useCurrentTime';
import { createLocalTime } from '../../domain/yunqi';

const BEIJING_UTC_OFFSET_MINUTES = 480;
const TODAY = 'today';

/**
 * Holds the calculator's date, which follows the clock until the user chooses another. Returns the
 * domain's `options` and its `query`, which is null while the typed date is invalid.
 */
export function useYunqiDate() {
  const { timeZone, guestMovementOrder, movementStartRule } = useSelector((state) => state.yunqi);
  const utcOffsetMinutes = timeZone === 'beijing' ? BEIJING_UTC_OFFSET_MINUTES : undefined;
  const options = useMemo(
    () => ({ utcOffsetMinutes, guestMovementOrder, movementStartRule }),
    [utcOffsetMinutes, guestMovementOrder, movementStartRule],
  );

  const now = createLocalTime(useCurrentTime(), utcOffsetMinutes);
  const [chosenDate, setChosenDate] = useState(TODAY);
  const date = chosenDate === TODAY ? now.date : chosenDate;

  return {
    options,
    today: now.date,
    query: date && { date, instant: date === now.date ? now.instant : undefined },
    setDate: (nextDate) => setChosenDate(nextDate === now.date ? TODAY : nextDate),
    resetToToday: () => setChosenDate(TODAY),
  };
}
