export { YunqiScreen } from './YunqiScreen';
