export { MotionProvider, useIsMotionReduced, useTransitionDuration } from './MotionContext';
export { createStyles, ThemeProvider, useTheme } from './ThemeContext';
export * from './tokens';
export { useIsWideLayout } from './useIsWideLayout';
