import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SectionHeader, Text } from '../../components';
import { PATHWAY_IDS, REGULAR_PATHWAY_IDS, VESSEL_PATHWAY_IDS } from '../../domain/anatomy';
import { allPathwaysSwitched } from '../../store/seeThroughSlice';
import { createStyles } from '../../theme';
import { PathwaySwitch } from './PathwaySwitch';
import { SelectionBar } from './SelectionBar';

const PATHWAY_GROUPS = { regular: REGULAR_PATHWAY_IDS, extraordinary: VESSEL_PATHWAY_IDS };

export function PathwaySwitches() {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const visibleCount = useSelector((state) => state.seeThrough.pathwayIds.length);

  return (
    <View>
      <SelectionBar
        visibleCount={visibleCount}
        totalCount={PATHWAY_IDS.length}
        onSwitchAll={(areVisible) => dispatch(allPathwaysSwitched(areVisible))}
      />
      {Object.entries(PATHWAY_GROUPS).map(([kind, pathwayIds]) => (
        <View key={kind} style={styles.section}>
          <SectionHeader title={t(`group.${kind}`)} />
          {pathwayIds.map((id) => (
            <PathwaySwitch key={id} pathwayId={id} />
          ))}
        </View>
      ))}
      <Text variant="footnote" color="textSecondary">
        {t('pathwaySources')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginBottom: spacing.md },
}));
