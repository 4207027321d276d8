import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Slider } from '../../components';
import { SKIN_OPACITY_RANGE, skinOpacityChanged } from '../../store/seeThroughSlice';

export function SkinOpacitySlider() {
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const skinOpacity = useSelector((state) => state.seeThrough.skinOpacity);
  return (
    <Slider
      {...SKIN_OPACITY_RANGE}
      label={t('skinOpacity')}
      value={skinOpacity}
      valueText={`${skinOpacity}%`}
      onChange={(value) => dispatch(skinOpacityChanged(value))}
    />
  );
}
