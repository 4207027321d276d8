import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, PointName, Text, Touchable, usePointName } from '../../components';
import { getPoint } from '../../domain/atlas';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { SearchDialog } from '../search';

/** An optional point, chosen through search. `onChange` receives its code or null. */
export function PointField({ pointCode, onChange, isDisabled }) {
  const styles = useStyles();
  const { t } = useTranslation('feedback');
  const getPointName = usePointName();
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const point = getPoint(pointCode);

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {t('point.label')}
      </Text>
      <View style={styles.frame}>
        <Touchable
          aria-label={
            point
              ? t('point.change', { name: getPointName(point), code: point.code })
              : t('point.choose')
          }
          isDisabled={isDisabled}
          onPress={() => setIsSearchVisible(true)}
          style={styles.value}
        >
          {point ? (
            <PointName point={point} />
          ) : (
            <>
              <Icon icon={Search} color="textSecondary" />
              <Text color="textSecondary">{t('point.choose')}</Text>
            </>
          )}
        </Touchable>
        {point && (
          <IconButton
            icon={X}
            label={t('point.remove')}
            color="textSecondary"
            isDisabled={isDisabled}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <SearchDialog
        isVisible={isSearchVisible}
        onClose={() => setIsSearchVisible(false)}
        onSelectPoint={onChange}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  field: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  value: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
