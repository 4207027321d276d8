import { NativeModules } from 'react-native';
import { DEVELOPMENT_API_PORT } from './feedbackClient';

/**
 * Returns the API address of this build. Without one, a development build uses the machine that
 * served its bundle. scripts/checkApiUrl.js stops a release build that has none.
 */
export function getApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl || !__DEV__) return configuredUrl;

  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}
