import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { TwoColumns } from '../../components/TwoColumns';
import { AboutSection } from './AboutSection';
import { AtlasSection } from './AtlasSection';
import { FeedbackSection } from './FeedbackSection';
import { GeneralSection } from './GeneralSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <TwoColumns
        left={
          <>
            <AtlasSection />
            <FeedbackSection />
          </>
        }
        right={
          <>
            <GeneralSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
