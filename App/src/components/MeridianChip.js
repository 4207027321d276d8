import { useTranslation } from 'react-i18next';
import { getMeridian } from '../domain/atlas';
import { Chip } from './Chip';
import { MeridianSwatch } from './MeridianSwatch';

/** A meridian's swatch and short name. `onPress` receives `meridianId`. */
export function MeridianChip({ meridianId, onPress, ...props }) {
  const { t } = useTranslation('atlas');
  return (
    <Chip
      label={t(`meridian.${meridianId}`)}
      leading={<MeridianSwatch color={getMeridian(meridianId).color} />}
      onPress={() => onPress(meridianId)}
      {...props}
    />
  );
}
