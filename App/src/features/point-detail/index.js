export { PointDetail } from './PointDetail';
export { PointDetailSheet } from './PointDetailSheet';
