import { useTranslation } from 'react-i18next';
import { getIndication } from '../../domain/classics';

/** Returns a function from an indication id to its name in the interface language. */
export function useIndicationName() {
  const { i18n } = useTranslation();
  return (id) => getIndication(id)[i18n.language === 'zh' ? 'nameZh' : 'nameEn'];
}
