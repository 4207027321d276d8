import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EntranceView, Notice } from '../../components';
import { storageWarningDismissed } from '../../store/persistenceSlice';
import { createStyles, SHADOWS, SPACING } from '../../theme';

const MAX_WIDTH = 520;

/** Floats over every screen from a failed write until it is dismissed or a later write succeeds. */
export function StorageWarning() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isVisible = useSelector((state) => state.persistence.isWarningVisible);
  const title = t('storageWarning.title');

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, title]);

  if (!isVisible) return null;
  return (
    <View style={[styles.layer, { top: insets.top, left: insets.left, right: insets.right }]}>
      <EntranceView role="alert" offsetY={-SPACING.md} style={styles.banner}>
        <Notice tone="warning" title={title} message={t('storageWarning.message')}>
          <Button
            variant="text"
            label={t('common:close')}
            onPress={() => dispatch(storageWarningDismissed())}
            style={styles.close}
          />
        </Notice>
      </EntranceView>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  layer: {
    position: 'absolute',
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderRadius: radii.md,
    boxShadow: SHADOWS.floating,
  },
  close: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
}));
