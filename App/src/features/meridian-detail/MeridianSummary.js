import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipGroup,
  Divider,
  Icon,
  MeridianSwatch,
  SectionHeader,
  Text,
} from '../../components';
import { DetailSubtitle } from '../../components/DetailHeader';
import { ElementChip } from '../../components/ElementChip';
import { MeridianChip } from '../../components/MeridianChip';
import { PointListItem } from '../../components/PointListItem';
import { getMeridianCourse, getServingPoint } from '../../domain/atlas';
import { createStyles } from '../../theme';

function formatHours({ start, end }) {
  return [start, end].map((hour) => `${String(hour).padStart(2, '0')}:00`).join('–');
}

/** Everything above the point list, ending with that list's heading. */
export function MeridianSummary({ meridian, hasOwnPoints, onSelectPoint, onSelectMeridian }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('meridianDetail');
  const confluentPoint = getServingPoint(meridian.id, 'confluent');

  return (
    <View style={styles.summary}>
      <DetailSubtitle record={meridian} />
      <ChipGroup>
        <Chip
          label={t(`polarity.${meridian.polarity}`)}
          leading={<MeridianSwatch color={meridian.color} />}
        />
        {meridian.element && <ElementChip element={meridian.element} />}
        {meridian.hours && (
          <Chip label={formatHours(meridian.hours)} leading={<Icon icon={Clock} size="sm" />} />
        )}
      </ChipGroup>
      <SectionHeader title={t('course')} />
      <Text selectable>{getMeridianCourse(meridian.id)[i18n.language]}</Text>
      <SectionHeader
        title={t(`pairedMeridian.${meridian.kind}`)}
        trailing={
          <MeridianChip meridianId={meridian.pairedMeridianId} onPress={onSelectMeridian} />
        }
      />
      {confluentPoint && (
        <View>
          <SectionHeader title={t('confluentPoint')} />
          <PointListItem point={confluentPoint} onPress={onSelectPoint} />
        </View>
      )}
      <Divider />
      <SectionHeader
        title={t(hasOwnPoints ? 'ownPoints' : 'sharedPoints', {
          count: meridian.pointCodes.length,
        })}
        style={styles.listHeader}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.sm },
  listHeader: { paddingVertical: spacing.xs },
}));
