import { BackHandler } from 'react-native';

/** The browser has no Android back button, so Escape stands in for it. The newest handler goes first. */
export function emulateBackButton() {
  const handlers = new Set();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  document.addEventListener('keydown', (event) => {
    // An open modal handles Escape itself, as it does the back button on Android.
    if (event.key !== 'Escape' || document.querySelector('[aria-modal="true"]')) return;
    [...handlers].reverse().some((handler) => handler());
  });
}
