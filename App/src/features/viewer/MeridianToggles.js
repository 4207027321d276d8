import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MeridianSwatch, SectionHeader, Text, Touchable } from '../../components';
import { getMeridians } from '../../domain/atlas';
import { meridianToggled } from '../../store/layersSlice';
import { createStyles, TOUCH_TARGET_SIZE, useFontScale } from '../../theme';

/** Fits the longest word, "Pericardium", at a font scale of 1. */
const MIN_TOGGLE_WIDTH = 116;

/** The toggles of the meridians whose `kind` is 'regular' or 'extraordinary'. */
export function MeridianToggles({ kind }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const dispatch = useDispatch();
  const enabledIds = useSelector((state) => state.layers.meridianIds);
  const flexBasis = MIN_TOGGLE_WIDTH * useFontScale();
  const meridians = getMeridians().filter((meridian) => meridian.kind === kind);
  const enabledCount = meridians.filter(({ id }) => enabledIds.includes(id)).length;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t(`layers.${kind}`)}
        trailing={
          <Text variant="label" color="textSecondary">
            {t('layers.enabledCount', { enabledCount, totalCount: meridians.length })}
          </Text>
        }
      />
      <View style={styles.grid}>
        {meridians.map(({ id, color }) => {
          const isEnabled = enabledIds.includes(id);
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={isEnabled}
              onPress={() => dispatch(meridianToggled(id))}
              style={[styles.toggle, { flexBasis }, isEnabled && styles.enabled]}
            >
              <MeridianSwatch color={color} />
              <Text
                variant="label"
                color={isEnabled ? 'textPrimary' : 'textSecondary'}
                style={styles.name}
              >
                {t(`atlas:meridian.${id}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  toggle: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  enabled: { borderColor: colors.textPrimary, backgroundColor: colors.surfaceVariant },
  name: { flex: 1 },
}));
