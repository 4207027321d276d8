import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { createStyles, TOUCH_TARGET_SIZE } from '../../../theme';
import { getTermKey, useYunqiText } from '../useYunqiText';
import { useOpenGlossary } from './GlossaryProvider';

/** A technical term that opens its definition. `label` replaces the term's own name. */
export function Term({ termId, label, style, children }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const openGlossary = useOpenGlossary();
  const name = t(getTermKey(termId));
  return (
    <Touchable
      aria-label={t('glossary.define', { term: name })}
      onPress={() => openGlossary(termId)}
      style={[styles.target, style]}
    >
      <View style={styles.underline}>
        <Text variant="label" color="textSecondary">
          {label ?? name}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

export function TermList({ termIds }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {termIds.map((termId) => (
        <Term key={termId} termId={termId} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  // A border, because a text underline runs through Chinese characters.
  underline: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
}));
