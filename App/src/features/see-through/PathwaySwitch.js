import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MeridianSwatch, SwitchRow, Text } from '../../components';
import { getMeridian } from '../../domain/atlas';
import { pathwayToggled } from '../../store/seeThroughSlice';
import { createStyles } from '../../theme';

/** The switch of one internal pathway. While it is on, its description follows. */
export function PathwaySwitch({ pathwayId }) {
  const styles = useStyles();
  const { t } = useTranslation('seeThrough');
  const dispatch = useDispatch();
  const isVisible = useSelector((state) => state.seeThrough.pathwayIds.includes(pathwayId));
  const name = t(`atlas:meridian.${pathwayId}`);

  return (
    <View>
      <SwitchRow
        label={name}
        aria-label={t('pathwayLabel', { meridian: name })}
        leading={<MeridianSwatch color={getMeridian(pathwayId).color} />}
        value={isVisible}
        onChange={() => dispatch(pathwayToggled(pathwayId))}
      />
      {isVisible && (
        <View style={styles.description}>
          <Text variant="footnote">{t(`pathway.${pathwayId}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('pathwayNote')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  description: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSunken,
  },
}));
