export { PresetsDialog } from './PresetsDialog';
export { SaveAnnotationDialog } from './SaveAnnotationDialog';
export { SavedViewsScreen } from './SavedViewsScreen';
