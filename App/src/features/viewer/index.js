export { useInitialCamera } from './useInitialCamera';
export { ViewerScreen } from './ViewerScreen';
