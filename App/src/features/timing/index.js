export { TimingScreen } from './TimingScreen';
