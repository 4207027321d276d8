import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { Term } from '../glossary/Term';
import { useScaledWindowWidth } from '../useScaledWindowWidth';
import { getMovementKey, getTermKey, useYunqiText } from '../useYunqiText';

const COLUMNS_MIN_WIDTH = 340;

/** Returns `[{ termId, values: [{ name, explanation }] }]`, one row for each result of the year. */
function createPatternRows(result, { t, getPaired, getLowerCase }) {
  const describeTerm = (termId) => ({
    name: getPaired(getTermKey(termId)),
    explanation: t(`term.${termId}.definition`),
  });
  const describeAbsence = (key) => [{ name: t(key), explanation: t(`${key}Explanation`) }];
  const describeCondition = ({ id, sourceIds }) => ({
    name: t(`balanceCondition.${id}`),
    explanation: t('pattern.sources', {
      sources: sourceIds.map((sourceId) => t(`source.${sourceId}`)).join(t('listSeparator')),
    }),
  });
  const describeEquivalent = (element) => {
    const tone = getLowerCase(getMovementKey('tone', { element, strength: 'balanced' }));
    return {
      name: t('pattern.equivalent', { tone }),
      explanation: t('pattern.equivalentExplanation', { tone }),
    };
  };
  const { annualMovement, labels, movementQiRelation, equivalentElement, balanceConditions } =
    result;
  const yearName = {
    name: getPaired(getMovementKey('yearName', annualMovement)),
    explanation: t('pattern.yearNameExplanation', {
      movement: getLowerCase(getMovementKey('movement', annualMovement)),
    }),
  };

  return [
    { termId: 'yearName', values: [yearName] },
    {
      termId: 'labels',
      values: labels.length > 0 ? labels.map(describeTerm) : describeAbsence('pattern.noLabel'),
    },
    {
      termId: 'movementQiRelation',
      // 天符 is both a label and a relation.
      values: labels.includes(movementQiRelation) ? [] : [describeTerm(movementQiRelation)],
    },
    { termId: 'transformation', values: [describeTerm(result.sitianTransformation)] },
    {
      termId: 'equivalent',
      values: equivalentElement ? [describeEquivalent(equivalentElement)] : [],
    },
    {
      termId: 'pingqi',
      values:
        balanceConditions.length > 0
          ? balanceConditions.map(describeCondition)
          : describeAbsence('pattern.notBalanced'),
    },
  ].filter(({ values }) => values.length > 0);
}

export function YearPattern({ result }) {
  const styles = useStyles();
  const yunqiText = useYunqiText();
  const { t } = yunqiText;
  const hasColumns = useScaledWindowWidth() >= COLUMNS_MIN_WIDTH;
  return (
    <View style={styles.list}>
      {createPatternRows(result, yunqiText).map(({ termId, values }, index) => (
        <Fragment key={termId}>
          {index > 0 && <Divider />}
          <View style={hasColumns && styles.row}>
            <Term termId={termId} style={hasColumns && styles.termColumn} />
            <View style={[styles.values, hasColumns && styles.valueColumn]}>
              {values.map(({ name, explanation }) => (
                <View key={name}>
                  <Text variant="bodyStrong">{name}</Text>
                  <Text variant="footnote" color="textSecondary">
                    {explanation}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        </Fragment>
      ))}
      {result.balanceConditions.length > 0 && (
        <Text variant="footnote" color="textSecondary">
          {t('pattern.booksDisagree')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  termColumn: { flex: 1 },
  values: { gap: spacing.sm, paddingBottom: spacing.md },
  valueColumn: { flex: 2.8, paddingTop: spacing.md },
}));
