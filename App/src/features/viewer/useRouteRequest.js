import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getPoint } from '../../domain/atlas';
import { meridiansEnabled } from '../../store/layersSlice';

/** Carries out `navigate('Atlas', { pointCode })` and `navigate('Atlas', { meridianIds })`, once. */
export function useRouteRequest({ pointCode, meridianIds } = {}, flyToPoint) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    if (!pointCode && !meridianIds) return;
    if (getPoint(pointCode)) flyToPoint(pointCode);
    if (meridianIds) dispatch(meridiansEnabled(meridianIds));
    navigation.setParams({ pointCode: undefined, meridianIds: undefined });
  }, [pointCode, meridianIds, flyToPoint, dispatch, navigation]);
}
