import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PanelHeader, SegmentedControl } from '../../components';
import { createStyles } from '../../theme';
import { OrganSwitches } from './OrganSwitches';
import { PathwaySwitches } from './PathwaySwitches';
import { SkinOpacitySlider } from './SkinOpacitySlider';

const TABS = ['organs', 'pathways'];

export function SeeThroughPanel({ onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const [tab, setTab] = useState(TABS[0]);

  return (
    <>
      <PanelHeader title={t('title')} onClose={onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        <SkinOpacitySlider />
        <SegmentedControl
          label={t('title')}
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'organs' ? <OrganSwitches /> : <PathwaySwitches />}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
}));
