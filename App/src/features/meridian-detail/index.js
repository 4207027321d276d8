export { MeridianDetail } from './MeridianDetail';
