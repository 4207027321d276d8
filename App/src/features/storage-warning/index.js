export { StorageWarning } from './StorageWarning';
