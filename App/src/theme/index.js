export { MotionProvider, useIsMotionReduced, useTransitionDuration } from './MotionContext';
export { createStyles, ThemeProvider, useTheme } from './ThemeContext';
export * from './tokens';
export { useFontScale } from './useFontScale';
export { useHasRail, useIsShortWindow } from './useHasRail';
export { useIsWideLayout } from './useIsWideLayout';
