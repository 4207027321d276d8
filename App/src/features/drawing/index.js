export { DraftPill } from './DraftPill';
export { DrawingToolbar } from './DrawingToolbar';
export { LiveStroke } from './LiveStroke';
export { useDrawing } from './useDrawing';
