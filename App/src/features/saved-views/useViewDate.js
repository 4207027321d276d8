import { useTranslation } from 'react-i18next';
import { formatDate, getDeviceDate } from '../../domain/calendar';

/** Returns `formatViewDate(view)`: the day of its last save, in the interface language. */
export function useViewDate() {
  const { i18n } = useTranslation();
  return (view) => formatDate(getDeviceDate(Date.parse(view.updatedAt)), i18n.language, 'full');
}
