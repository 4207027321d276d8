import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

// Only the native module is faked, so the library's own JavaScript runs. It reads the module at load.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
const { location } = require('./location');

beforeEach(() => {
  jest.restoreAllMocks();
  nativeModule.requestAuthorization.mockReset().mockResolvedValue('granted');
  nativeModule.getCurrentPosition
    .mockReset()
    .mockImplementation((_, onSuccess) =>
      onSuccess({ coords: { latitude: 39.9, longitude: 116.4 } }),
    );
});

test('returns the longitude and nothing else', async () => {
  expect(await location.getPosition()).toEqual({ longitude: 116.4 });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [-1, 'unavailable'],
])('maps native error %d to %s', async (code, errorCode) => {
  nativeModule.getCurrentPosition.mockImplementation((_, _onSuccess, onError) => onError({ code }));

  expect(await location.getPosition()).toEqual({ errorCode });
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('on iOS, authorization %s gives %s without reading a position', async (status, errorCode) => {
  nativeModule.requestAuthorization.mockResolvedValue(status);

  expect(await location.getPosition()).toEqual({ errorCode });
  expect(nativeModule.getCurrentPosition).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  });

  test('asks for coarse permission only', async () => {
    await location.getPosition();

    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
  });

  test('avoids the fused provider', async () => {
    await location.getPosition();

    expect(nativeModule.getCurrentPosition.mock.calls[0][0].forceLocationManager).toBe(true);
  });

  test('reports a permanent refusal as denied', async () => {
    PermissionsAndroid.request.mockResolvedValue('never_ask_again');

    expect(await location.getPosition()).toEqual({ errorCode: 'denied' });
  });
});
