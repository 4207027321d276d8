export { AnatomyLayer } from './AnatomyLayer';
export { pickOrgan } from './pickOrgan';
export { useAnatomy } from './useAnatomy';
