export { ViewerScreen } from './ViewerScreen';
