export { SourcesScreen } from './SourcesScreen';
