import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCurrentTime } from './useCurrentTime';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2024, 5, 1, 23, 59, 40) }));
afterEach(() => jest.useRealTimers());

test('refreshes at the start of the next minute', () => {
  const { result } = renderHook(useCurrentTime);

  act(() => jest.advanceTimersByTime(20_000));

  expect(result.current).toBe(Date.UTC(2024, 5, 2));
});

test('refreshes when the app returns to the foreground', () => {
  const { result } = renderHook(useCurrentTime);
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  jest.setSystemTime(Date.UTC(2024, 5, 3));
  act(() => onAppStateChange('active'));

  expect(result.current).toBe(Date.UTC(2024, 5, 3));
});
