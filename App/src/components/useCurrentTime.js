import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../domain/calendar';

/** Returns the time in epoch milliseconds, refreshed on each minute and on return to the app. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    let timeoutId;

    function scheduleRefresh() {
      timeoutId = setTimeout(refreshTime, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }

    function refreshTime() {
      clearTimeout(timeoutId);
      setCurrentTime(Date.now());
      scheduleRefresh();
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshTime();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, []);

  return currentTime;
}
