import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MeridianSwatch, StatusPill } from '../../components';
import { getMeridian } from '../../domain/atlas';
import { meridianHighlighted, namesToggled } from '../../store/viewerSlice';
import { createStyles } from '../../theme';
import { DraftPill } from '../drawing';

/** One pill for each mode that is active while its panel is closed. */
export function StatusPills({ panels }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const dispatch = useDispatch();
  const meridianId = useSelector((state) => state.viewer.highlightedMeridianId);
  const isSeeThrough = useSelector((state) => state.seeThrough.isEnabled);
  const hasDraft = useSelector(({ drawing }) => drawing.strokes.length > 0 && !drawing.isActive);
  const areNamesHidden = useSelector((state) => state.viewer.areNamesHidden);
  const hasMeridianPill = meridianId && panels.detailPanel !== 'meridian';
  const hasSeeThroughPill = isSeeThrough && panels.toolPanel !== 'seeThrough';
  const showNames = () => dispatch(namesToggled());
  if (!hasMeridianPill && !hasSeeThroughPill && !hasDraft && !areNamesHidden) return null;

  return (
    <View style={styles.pills}>
      {hasMeridianPill && (
        <StatusPill
          leading={<MeridianSwatch color={getMeridian(meridianId).color} />}
          label={t('status.meridian', { meridian: t(`atlas:meridian.${meridianId}`) })}
          dismissLabel={t('status.endHighlight')}
          onPress={() => panels.openMeridian(meridianId)}
          onDismiss={() => dispatch(meridianHighlighted(null))}
        />
      )}
      {hasSeeThroughPill && (
        <StatusPill
          icon={ScanEye}
          label={t('status.seeThrough')}
          dismissLabel={t('status.endSeeThrough')}
          onPress={() => panels.openTool('seeThrough')}
          onDismiss={panels.toggleSeeThrough}
        />
      )}
      {hasDraft && <DraftPill onEdit={panels.toggleDrawing} />}
      {areNamesHidden && (
        <StatusPill
          icon={EyeOff}
          label={t('status.namesHidden')}
          dismissLabel={t('status.showNames')}
          onPress={showNames}
          onDismiss={showNames}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
