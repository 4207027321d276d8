import { useTranslation } from 'react-i18next';
import { HINT_RADIUS_RANGE_CM, POINT_SIZE_RANGE } from '../../store/settingsSlice';
import { AtlasPreview } from './AtlasPreview';
import { ChoiceRow, SliderRow } from './rows';
import { SettingsSection } from './SettingsSection';
import { useSetting } from './useSetting';

const toPercent = (factor) => Math.round(factor * 100);

export function AtlasSection() {
  const { t } = useTranslation('settings');
  const labelLanguage = useSetting('labelLanguage');
  const pointSize = useSetting('pointSize');
  const hintRadiusCm = useSetting('hintRadiusCm');

  // Point size slides in whole percent: a native slider's 1.6000000238 would fail the stored range.
  return (
    <SettingsSection title={t('section.atlas')} banner={<AtlasPreview />}>
      <ChoiceRow name="labelLanguage" values={['chinese', 'pinyin']} {...labelLanguage} />
      <SliderRow
        label={t('pointSize.label')}
        description={t('pointSize.description')}
        valueText={`${toPercent(pointSize.value)}%`}
        min={toPercent(POINT_SIZE_RANGE.min)}
        max={toPercent(POINT_SIZE_RANGE.max)}
        step={10}
        value={toPercent(pointSize.value)}
        onChange={(percent) => pointSize.onChange(Math.round(percent) / 100)}
      />
      <SliderRow
        label={t('hintRadius.label')}
        description={t('hintRadius.description')}
        valueText={t('hintRadius.value', { centimetres: hintRadiusCm.value })}
        {...HINT_RADIUS_RANGE_CM}
        value={hintRadiusCm.value}
        onChange={(centimetres) => hintRadiusCm.onChange(Math.round(centimetres))}
      />
    </SettingsSection>
  );
}
