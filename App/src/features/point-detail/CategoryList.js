import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MeridianSwatch, Text } from '../../components';
import { getMeridian } from '../../domain/atlas';
import { createStyles } from '../../theme';

function describeCategory({ type, meridianId, influences, isGreatConnecting }, t) {
  if (influences) return t(`influential.${influences}`);
  if (isGreatConnecting) return t('greatConnecting');
  const name = t(`atlas:meridian.${meridianId}`);
  return t(`role.${type}`, {
    meridian: t(`meridianKind.${getMeridian(meridianId).kind}`, { name }),
  });
}

/** One row for each role, with the swatch of the meridian that the role serves. */
export function CategoryList({ categories }) {
  const styles = useStyles();
  const { t } = useTranslation('pointDetail');
  return categories.map((category) => (
    <View key={category.type} style={styles.row}>
      <MeridianSwatch color={getMeridian(category.meridianId).color} />
      <Text style={styles.description}>{describeCategory(category, t)}</Text>
    </View>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  description: { flex: 1 },
}));
