import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createGuide } from './createGuide';

/** Returns the measurement guide of `marker`, or null for none, and flies to where it is in view. */
export function useGuide(controller, marker) {
  const { t, i18n } = useTranslation('scene');
  const { language } = i18n;

  const guide = useMemo(() => {
    if (!marker) return null;
    const definition = require('../../../generated/guides.json')[marker.code];
    const formatCun = (cun) => t('cun', { value: cun });
    return createGuide(definition, { isMirrored: marker.isMirrored, language, formatCun });
  }, [marker, language, t]);

  const flyToGuide = useEffectEvent(() => controller.scene.flyToGuide(marker, guide));
  const pointCode = marker?.code;
  useEffect(() => {
    if (pointCode) flyToGuide();
  }, [pointCode]);

  return guide;
}
