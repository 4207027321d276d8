export { createStrokeRecorder } from './createStrokeRecorder';
export { findStrokesNear, getStrokeGeometry } from './strokeGeometry';
export * from './strokeLimits';
export { STROKES_SCHEMA } from './strokeSchema';
