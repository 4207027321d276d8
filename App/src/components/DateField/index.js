export { CompactField } from './CompactField';
export { DateField } from './DateField';
