import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  // One kilometre of longitude is about three seconds of solar time.
  accuracy: { android: 'low', ios: 'reduced' },
  timeout: 15_000,
  maximumAge: 10 * 60_000,
  // The library's fused provider crashes with newer Play Services.
  forceLocationManager: true,
};

const ERROR_CODES = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

/** Resolves to 'granted', to 'disabled' if iOS location services are off, or to a refusal. */
function requestPermission() {
  return Platform.OS === 'android'
    ? PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION)
    : Geolocation.requestAuthorization('whenInUse');
}

export const location = {
  /** Resolves to `{ longitude }` or to `{ errorCode }`: 'denied', 'timeout' or 'unavailable'. */
  async getPosition() {
    const permission = await requestPermission();
    if (permission === 'disabled') return { errorCode: 'unavailable' };
    if (permission !== 'granted') return { errorCode: 'denied' };

    return new Promise((resolve) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ longitude: coords.longitude }),
        ({ code }) => resolve({ errorCode: ERROR_CODES[code] ?? 'unavailable' }),
        POSITION_OPTIONS,
      );
    });
  },
};
