import { useTranslation } from 'react-i18next';
import { formatDate, getDeviceDate } from '../../domain/calendar';

/** Returns `formatViewDate(view)`: the day of its last save, with the year if that has ended. */
export function useViewDate() {
  const { i18n } = useTranslation();
  return (view) => {
    const savedAt = new Date(view.updatedAt);
    const style = savedAt.getFullYear() === new Date().getFullYear() ? 'monthDay' : 'full';
    return formatDate(getDeviceDate(savedAt.getTime()), i18n.language, style);
  };
}
