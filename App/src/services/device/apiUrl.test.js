import { NativeModules } from 'react-native';
import { getApiUrl } from './apiUrl';

const originalUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

beforeEach(() => {
  const scriptURL = 'http://workstation.test:8081/index.bundle?platform=ios';
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  process.env.EXPO_PUBLIC_API_URL = '';
});

afterEach(() => {
  process.env.EXPO_PUBLIC_API_URL = originalUrl;
});

test('a development build defaults to the machine that served its bundle', () => {
  expect(getApiUrl()).toBe('http://workstation.test:3000');
});

test('the build variable overrides the default', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://feedback.example.com';

  expect(getApiUrl()).toBe('https://feedback.example.com');
});
