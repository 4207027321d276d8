import { DARK_COLORS, LIGHT_COLORS } from './tokens';

/** Labels and guides over the 3D viewport, which is dark in both themes. */
export const SCENE_COLORS = {
  labelText: DARK_COLORS.textPrimary,
  labelSecondaryText: '#B9BEC4',
  labelBacking: 'rgba(14, 19, 24, 0.82)',
  labelPressed: DARK_COLORS.border,
  leader: 'rgba(241, 236, 226, 0.55)',
  selection: LIGHT_COLORS.surface,
  onSelection: LIGHT_COLORS.textPrimary,
  measurement: DARK_COLORS.accent,
  onMeasurement: DARK_COLORS.onAccent,
  ruler: '#FFFFFF',
  darkMarkerRing: '#1F1C18',
};
