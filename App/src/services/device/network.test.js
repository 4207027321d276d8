import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false };

function getNotifications(states) {
  const listener = jest.fn();
  network.subscribe(listener);
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return listener.mock.calls.flat();
}

test('disables the reachability probe', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports a lost connection and its return', () => {
  expect(getNotifications([{ type: 'none', isConnected: false }, WIFI])).toEqual([false, true]);
});

test('treats an unknown state as online', () => {
  expect(getNotifications([{ type: 'unknown', isConnected: null }])).toEqual([true]);
});

test('reports a captive portal login', () => {
  expect(getNotifications([WIFI, { ...WIFI, isInternetReachable: true }])).toEqual([true, true]);
});

test('ignores a change of signal strength', () => {
  expect(getNotifications([WIFI, { ...WIFI, details: { strength: 40 } }])).toEqual([true]);
});
