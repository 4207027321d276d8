export { BestExcerpt } from './BestExcerpt';
export { ClassicsTab } from './ClassicsTab';
