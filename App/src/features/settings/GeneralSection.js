import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SwitchRow } from '../../components';
import { scriptChanged } from '../../store/classicsSlice';
import { ChoiceRow } from './rows';
import { SettingsSection } from './SettingsSection';
import { useSetting } from './useSetting';

export function GeneralSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const interfaceLanguage = useSetting('interfaceLanguage');
  const appearance = useSetting('appearance');
  const isLocationEnabled = useSetting('isLocationEnabled');
  const script = useSelector((state) => state.classics.script);

  return (
    <SettingsSection title={t('section.general')}>
      <ChoiceRow name="interfaceLanguage" values={['system', 'en', 'zh']} {...interfaceLanguage} />
      <ChoiceRow name="appearance" values={['system', 'light', 'dark']} {...appearance} />
      <SwitchRow
        label={t('script.label')}
        description={t('script.description')}
        value={script === 'original'}
        onChange={(isOriginal) => dispatch(scriptChanged(isOriginal ? 'original' : 'simplified'))}
      />
      <SwitchRow
        label={t('location.label')}
        description={t('location.description')}
        {...isLocationEnabled}
      />
    </SettingsSection>
  );
}
