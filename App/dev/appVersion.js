import appPackage from '../package.json';

/** Stands in for react-native-device-info, which returns "unknown" in a browser. */
export const appVersion = appPackage.version;
