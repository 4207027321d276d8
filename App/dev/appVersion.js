import appConfig from '../app.json';

/** Stands in for react-native-device-info, which returns "unknown" in a browser. */
export const appVersion = appConfig.expo.version;
