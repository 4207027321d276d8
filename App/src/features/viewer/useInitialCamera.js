import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { UPPER_BODY_CAMERA } from './cameras';

/** In a window whose shorter side is below this, the markers of the whole body overlap. */
const MIN_WHOLE_BODY_WINDOW_SIZE = 600;

/** Starts a phone on the upper body. Call it at start-up, before any screen requests a camera. */
export function useInitialCamera() {
  const { viewportController } = useServices();
  useEffect(() => {
    const { width, height } = Dimensions.get('window');
    if (Math.min(width, height) < MIN_WHOLE_BODY_WINDOW_SIZE) {
      viewportController.setCamera(UPPER_BODY_CAMERA);
    }
  }, [viewportController]);
}
