import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SectionHeader, Text } from '../../components';
import { ORGAN_IDS, ORGANS, PATHWAY_ONLY_IDS } from '../../domain/anatomy';
import { allOrgansSwitched, organToggled } from '../../store/seeThroughSlice';
import { createStyles } from '../../theme';
import { OrganTile } from './OrganTile';
import { PathwaySwitch } from './PathwaySwitch';
import { SelectionBar } from './SelectionBar';

const ORGAN_KINDS = ['zang', 'fu'];

export function OrganSwitches() {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const organIds = useSelector((state) => state.seeThrough.organIds);

  return (
    <View>
      <SelectionBar
        visibleCount={organIds.length}
        totalCount={ORGAN_IDS.length}
        onSwitchAll={(areVisible) => dispatch(allOrgansSwitched(areVisible))}
      />
      {ORGAN_KINDS.map((kind) => (
        <View key={kind} style={styles.section}>
          <SectionHeader title={t(`group.${kind}`)} />
          <View style={styles.grid}>
            {ORGANS.filter((organ) => organ.kind === kind).map(({ id }) => (
              <OrganTile
                key={id}
                organId={id}
                isVisible={organIds.includes(id)}
                onPress={() => dispatch(organToggled(id))}
              />
            ))}
          </View>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
}));
