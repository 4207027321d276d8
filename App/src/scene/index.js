export { AtlasScene } from './AtlasScene';
export { createViewportController } from './createViewportController';
