import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Chip, ChipGroup, EntranceView, FloatingBar, IconButton, Text } from '../../components';
import { MeridianChip } from '../../components/MeridianChip';
import { getOrgan } from '../../domain/anatomy';
import { organToggled, pathwayToggled } from '../../store/seeThroughSlice';
import { createStyles, SPACING } from '../../theme';
import { OrganThumbnail } from './OrganThumbnail';

const MAX_WIDTH = 360;

/** Names a tapped organ, and offers its meridian and internal pathway. It goes when the organ does. */
export function OrganCallout({ organId, onClose, onShowMeridian }) {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const { isEnabled, organIds, pathwayIds } = useSelector((state) => state.seeThrough);
  if (!isEnabled || !organIds.includes(organId)) return null;

  const organ = getOrgan(organId);
  const { meridianId } = organ;
  const name = t(`organ.${organId}`);
  const meridianLabel = t('callout.meridian', { meridian: t(`atlas:meridian.${meridianId}`) });

  function hideOrgan() {
    dispatch(organToggled(organId));
    onClose();
  }

  return (
    <EntranceView offsetY={SPACING.sm} style={styles.container}>
      <FloatingBar isVertical role="group" aria-label={name} aria-live="polite" style={styles.card}>
        <View style={styles.header}>
          <OrganThumbnail organId={organId} />
          <View style={styles.names}>
            <Text role="heading" variant="heading">
              {name}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {t(`callout.${organ.kind}`, { nameZh: organ.nameZh, pinyin: organ.pinyin })}
            </Text>
          </View>
          <IconButton
            icon={EyeOff}
            label={t('callout.hide')}
            color="textSecondary"
            onPress={hideOrgan}
          />
          <IconButton icon={X} label={t('common:close')} color="textSecondary" onPress={onClose} />
        </View>
        <ChipGroup style={styles.actions}>
          <MeridianChip meridianId={meridianId} label={meridianLabel} onPress={onShowMeridian} />
          <Chip
            label={t('callout.pathway')}
            isSelected={pathwayIds.includes(meridianId)}
            onPress={() => dispatch(pathwayToggled(meridianId))}
          />
        </ChipGroup>
      </FloatingBar>
    </EntranceView>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  container: { width: '100%', maxWidth: MAX_WIDTH },
  card: {
    alignItems: 'stretch',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, marginLeft: spacing.md },
  actions: { paddingRight: spacing.md },
}));
