export { OrganCallout } from './OrganCallout';
export { ReferenceBanner } from './ReferenceBanner';
export { SeeThroughPanel } from './SeeThroughPanel';
