import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EntranceView, FloatingBar, Icon, IconButton, Text } from '../../components';
import { referenceBannerDismissed } from '../../store/seeThroughSlice';
import { createStyles, SPACING } from '../../theme';

const MAX_WIDTH = 440;

/** Appears the first time that an internal pathway is shown after launch. */
export function ReferenceBanner() {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const isVisible = useSelector((state) => state.seeThrough.referenceBannerStatus === 'visible');
  if (!isVisible) return null;

  return (
    <EntranceView offsetY={-SPACING.sm} style={styles.container}>
      <FloatingBar role="alert" aria-live="polite" style={styles.banner}>
        <Icon icon={Info} color="accent" />
        <Text variant="footnote" style={styles.message}>
          <Text variant="labelStrong">{t('banner.title')}</Text>
          {t('banner.message')}
        </Text>
        <IconButton
          icon={X}
          label={t('banner.dismiss')}
          color="textSecondary"
          onPress={() => dispatch(referenceBannerDismissed())}
        />
      </FloatingBar>
    </EntranceView>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  container: { width: '100%', maxWidth: MAX_WIDTH },
  banner: { paddingLeft: spacing.md, borderRadius: radii.lg },
  message: { flex: 1, marginLeft: spacing.md, paddingVertical: spacing.sm },
}));
