import { ICON_SIZES, useTheme } from '../theme';

/** Draws the Lucide component `icon`. `size` is a key of ICON_SIZES; `color` of the theme's colours. */
export function Icon({ icon: LucideIcon, size = 'md', color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <LucideIcon size={ICON_SIZES[size]} color={colors[color]} strokeWidth={1.8} />;
}
