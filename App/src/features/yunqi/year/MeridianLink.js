import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';
import { Icon, MeridianSwatch, Text, Touchable } from '../../../components';
import { getMeridian } from '../../../domain/atlas';
import { QI_MERIDIAN_IDS } from '../../../domain/yunqi';
import { createStyles, TOUCH_TARGET_SIZE } from '../../../theme';
import { getQiKey, useYunqiText } from '../useYunqiText';

/** Opens the viewer with the two meridians that bear the name of `qi`. */
export function MeridianLink({ qi }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const navigation = useNavigation();
  const meridianIds = QI_MERIDIAN_IDS[qi];
  const [first, second] = meridianIds.map((id) => t(`atlas:meridian.${id}`));

  return (
    <Touchable
      role="link"
      aria-label={t('meridianLinkLabel', { first, second })}
      onPress={() => navigation.navigate('Atlas', { meridianIds })}
      style={styles.link}
    >
      <View style={styles.swatches}>
        {meridianIds.map((id) => (
          <MeridianSwatch key={id} color={getMeridian(id).color} />
        ))}
      </View>
      <Text variant="label" color="accent" style={styles.label}>
        {t('meridianLink', { qi: t(getQiKey(qi)), first, second })}
      </Text>
      <Icon icon={ArrowUpRight} size="sm" color="accent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  swatches: { gap: spacing.xxs },
  label: { flexShrink: 1 },
}));
