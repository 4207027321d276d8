import { View } from 'react-native';
import { Text } from '../../components';
import { QI_ELEMENTS } from '../../domain/yunqi';
import { createStyles, useTheme } from '../../theme';
import { getMovementKey, getQiKey, useYunqiText } from './useYunqiText';

/** A name on the colour of its element. In English, the Chinese name follows or sits below it. */
function ElementChip({ element, nameKey, isStacked = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, isChinese, getChinese } = useYunqiText();
  return (
    <View style={[styles.chip, !isStacked && styles.inline, { backgroundColor: colors[element] }]}>
      {!isChinese && <Text variant="label">{t(nameKey)}</Text>}
      <Text variant="serifSmall" style={!isChinese && styles.pairedName}>
        {getChinese(nameKey)}
      </Text>
    </View>
  );
}

export function QiChip({ qi, ...props }) {
  return <ElementChip element={QI_ELEMENTS[qi]} nameKey={getQiKey(qi)} {...props} />;
}

/** `form` is 'movement' for an annual movement and 'tone' for a step. */
export function MovementChip({ movement, form = 'tone', ...props }) {
  return (
    <ElementChip element={movement.element} nameKey={getMovementKey(form, movement)} {...props} />
  );
}

const useStyles = createStyles(({ spacing, radii, typography }) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  inline: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  pairedName: { fontSize: typography.label.fontSize, lineHeight: typography.label.lineHeight },
}));
