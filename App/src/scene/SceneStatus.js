import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState, FloatingBar, Text } from '../components';
import { DARK_COLORS, SPACING, ThemeProvider, VIEWPORT_COLORS } from '../theme';
import { SCENE_COLORS } from '../theme/sceneTokens';

function StatusLayer({ insets, style, children }) {
  const { top, right, bottom, left } = insets;
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <ThemeProvider isDark>
      <View style={[styles.layer, padding, style]}>{children}</View>
    </ThemeProvider>
  );
}

export function SceneLoading({ insets }) {
  const { t } = useTranslation('scene');
  return (
    <StatusLayer insets={insets}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={SCENE_COLORS.labelText} />
      <Text color="textSecondary">{t('loading')}</Text>
    </StatusLayer>
  );
}

/** Shown over the body, which stays interactive. */
export function OrganLoading({ insets }) {
  const { t } = useTranslation('scene');
  return (
    <StatusLayer insets={insets} style={styles.transparentLayer}>
      <FloatingBar style={styles.pill}>
        <ActivityIndicator aria-label={t('loadingOrgans')} color={SCENE_COLORS.labelText} />
        <Text variant="label">{t('loadingOrgans')}</Text>
      </FloatingBar>
    </StatusLayer>
  );
}

export function SceneError({ insets, onRetry }) {
  const { t } = useTranslation('scene');
  return (
    <StatusLayer insets={insets}>
      <EmptyState
        icon={TriangleAlert}
        title={t('error.title')}
        message={t('error.message')}
        actionLabel={t('error.retry')}
        onAction={onRetry}
      />
    </StatusLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: VIEWPORT_COLORS.backgroundEdge,
  },
  transparentLayer: { backgroundColor: DARK_COLORS.transparent, pointerEvents: 'none' },
  pill: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
