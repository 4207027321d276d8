import mockAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import mockNetInfo from '@react-native-community/netinfo/jest/netinfo-mock';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import mockDeviceInfo from 'react-native-device-info/jest/react-native-device-info-mock';
import { createFakeServices } from './test/createFakeServices';

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('@react-native-community/netinfo', () => mockNetInfo);
jest.mock('react-native-device-info', () => mockDeviceInfo);

// These libraries ship no mock, and read their native modules at load.
NativeModules.RNFusedLocation = { addListener() {}, removeListeners() {} };
NativeModules.RNShare = { getConstants: () => ({}) };
NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'http://localhost:8081/index.bundle' });

jest.useFakeTimers();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const createRootComponent = jest.spyOn(require('./src/Root'), 'createRootComponent');
require('./index');

const [componentName, getRootComponent] = registerComponent.mock.lastCall;
const [{ services }] = createRootComponent.mock.lastCall;

test('registers the component that the native projects start', () => {
  expect(componentName).toBe('main');
});

test('provides every service that the component tests fake', () => {
  expect(Object.keys(services)).toEqual(expect.arrayContaining(Object.keys(createFakeServices())));
});

test('starts on the atlas and opens every other tab with the device services', async () => {
  const Root = getRootComponent();
  render(<Root />);
  expect(await screen.findByTestId('viewer')).toBeOnTheScreen();

  for (const [tabName, title] of [
    ['Yunqi', 'Yunqi'],
    ['Timing', 'Timing'],
    ['Saved', /Saved/],
    ['Settings', 'Settings'],
  ]) {
    await userEvent.press(screen.getByRole('tab', { name: tabName }));
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  }
});
