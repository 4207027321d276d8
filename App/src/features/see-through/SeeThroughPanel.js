import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { PanelHeader, SegmentedControl } from '../../components';
import { createStyles, useFontScale, useHasRail } from '../../theme';
import { OrganSwitches } from './OrganSwitches';
import { PathwaySwitches } from './PathwaySwitches';
import { SkinOpacitySlider } from './SkinOpacitySlider';

const TABS = ['organs', 'pathways'];
const HEADER_TABS_WIDTH = 168;

export function SeeThroughPanel({ onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const [tab, setTab] = useState(TABS[0]);
  const hasRail = useHasRail();
  const fontScale = useFontScale();
  // The bottom panel of a narrow window is short, so the tabs share the title row if they fit.
  const areTabsInHeader = !hasRail && fontScale === 1;

  const tabs = (
    <SegmentedControl
      label={t('title')}
      options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
      value={tab}
      onChange={setTab}
      style={areTabsInHeader && styles.headerTabs}
    />
  );

  return (
    <>
      <PanelHeader title={t('title')} onClose={onClose}>
        {areTabsInHeader && tabs}
      </PanelHeader>
      <ScrollView key={tab} contentContainerStyle={styles.content}>
        <SkinOpacitySlider />
        {!areTabsInHeader && tabs}
        {tab === 'organs' ? <OrganSwitches /> : <PathwaySwitches />}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headerTabs: { width: HEADER_TABS_WIDTH },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
}));
