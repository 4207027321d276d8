import { useTranslation } from 'react-i18next';

/** Names for stems, pillars and cities. The English interface pairs characters with pinyin. */
export function useTermNames() {
  const { t, i18n } = useTranslation('timing');
  const hasPinyin = i18n.language === 'en';

  function getPinyin([stem, branch]) {
    return branch ? t('calendar:pillar', { stem, branch }) : t(`calendar:stem.${stem}`);
  }

  return {
    hasPinyin,
    getPinyin,
    getPairedName: (characters) => t('withPinyin', { characters, pinyin: getPinyin(characters) }),
    getCityName: (city) => (hasPinyin ? city.nameEn : city.nameZh),
  };
}
