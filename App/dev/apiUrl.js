import { DEVELOPMENT_API_PORT } from '../src/services/device/feedbackClient';

/** The development API, unless the preview was opened with `?api=` and another address. */
export const apiUrl =
  new URLSearchParams(window.location.search).get('api') ??
  `http://${window.location.hostname}:${DEVELOPMENT_API_PORT}`;
