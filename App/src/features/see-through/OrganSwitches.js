import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SectionHeader, Text } from '../../components';
import { ORGAN_IDS, ORGANS, PATHWAY_ONLY_IDS } from '../../domain/anatomy';
import { allOrgansSwitched } from '../../store/seeThroughSlice';
import { createStyles } from '../../theme';
import { OrganGrid } from './OrganGrid';
import { PathwaySwitch } from './PathwaySwitch';
import { SelectionBar } from './SelectionBar';

const ORGAN_KINDS = ['zang', 'fu'];

export function OrganSwitches() {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const visibleCount = useSelector((state) => state.seeThrough.organIds.length);

  return (
    <View>
      <SelectionBar
        visibleCount={visibleCount}
        totalCount={ORGAN_IDS.length}
        onSwitchAll={(areVisible) => dispatch(allOrgansSwitched(areVisible))}
      />
      {ORGAN_KINDS.map((kind) => (
        <View key={kind} style={styles.section}>
          <SectionHeader title={t(`group.${kind}`)} />
          <OrganGrid organs={ORGANS.filter((organ) => organ.kind === kind)} />
        </View>
      ))}
      <SectionHeader title={t('group.pathwayOnly')} />
      {PATHWAY_ONLY_IDS.map((id) => (
        <PathwaySwitch key={id} pathwayId={id} />
      ))}
      <Text variant="footnote" color="textSecondary">
        {t('organNote')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.xs, marginBottom: spacing.md },
}));
