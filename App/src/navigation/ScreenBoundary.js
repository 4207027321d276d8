import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorBoundary } from '../components';
import { createStyles } from '../theme';

/** Contains a rendering error, so that the other screens stay usable. */
export function ScreenBoundary({ children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <EmptyState
          icon={TriangleAlert}
          title={t('crash.title')}
          message={t('crash.message')}
          actionLabel={t('retry')}
          onAction={retry}
          style={styles.fallback}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fallback: { backgroundColor: colors.background },
}));
