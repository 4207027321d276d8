import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/calendar';

export function getQiKey(qi) {
  return `qi.${qi}.name`;
}

export function getTermKey(termId) {
  return `term.${termId}.name`;
}

/** `form` is 'movement', 'tone', 'shortTone' or 'yearName'. */
export function getMovementKey(form, { element, strength }) {
  return `${form}.${element}.${strength}`;
}

/** Returns `t` for the yunqi namespace, and the formatters that pair English with Chinese. */
export function useYunqiText() {
  const { t, i18n } = useTranslation('yunqi');
  const { language } = i18n;

  return useMemo(() => {
    const isChinese = language === 'zh';
    const getChinese = (key) => t(key, { lng: 'zh' });
    return {
      t,
      language,
      isChinese,
      getChinese,
      /** 'Governing qi 司天' in English, '司天' in Chinese. */
      getPaired: (key) => (isChinese ? t(key) : `${t(key)} ${getChinese(key)}`),
      /** The name as it is written within a sentence. */
      getLowerCase: (key) => t(key).toLowerCase(),
      getPillarPinyin: ([stem, branch]) => t('calendar:pillar', { stem, branch }),
      formatDay: (date, style) => formatDate(date, language, style),
      formatSpan: ({ startTime, endTime }, style) =>
        t('span', {
          start: formatDate(startTime.date, language, style),
          end: formatDate(endTime.date, language, style),
        }),
    };
  }, [t, language]);
}
