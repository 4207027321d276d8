export { PointTableDialog } from './PointTableDialog';
