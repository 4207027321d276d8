import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { PointDot } from './PointDot';

/** The marker colour and name of the five-element id `element` (null for none). */
export function ElementChip({ element }) {
  const { t } = useTranslation('atlas');
  return (
    <Chip
      testID="element-chip"
      label={t(`element.${element ?? 'none'}`)}
      leading={<PointDot element={element} testID="element-dot" />}
    />
  );
}
