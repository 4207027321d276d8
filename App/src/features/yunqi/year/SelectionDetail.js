import { View } from 'react-native';
import { Text } from '../../../components';
import { formatDateTime } from '../../../domain/calendar';
import { HALF_YEAR_ROLES } from '../../../domain/yunqi';
import { createStyles } from '../../../theme';
import { TermList } from '../glossary/Term';
import { getMovementKey, getQiKey, useYunqiText } from '../useYunqiText';
import { DetailCard } from './DetailCard';
import { MeridianLink } from './MeridianLink';
import { Reading } from './Reading';

const RANK_RELATIONS = ['sovereignOverMinister', 'ministerOverSovereign'];

function formatExactSpan({ t, language }, { startTime, endTime }) {
  return t('span', {
    start: formatDateTime(startTime.dateTime, language, 'monthDay'),
    end: formatDateTime(endTime.dateTime, language, 'monthDay'),
  });
}

export function QiStepDetail({ result, readings, stepIndex }) {
  const styles = useStyles();
  const yunqiText = useYunqiText();
  const { t, getPaired, getLowerCase } = yunqiText;
  const step = result.sixSteps[stepIndex];
  const termIds = [
    HALF_YEAR_ROLES.includes(step.role) ? step.role : 'jianqi',
    RANK_RELATIONS.includes(step.relation) ? 'rank' : 'accord',
  ];

  return (
    <DetailCard
      title={getPaired(`stepName.qi.${stepIndex}`)}
      period={formatExactSpan(yunqiText, step)}
    >
      <Text>
        {t(`relation.${step.relation}.explanation`, {
          guest: getLowerCase(getQiKey(step.qi)),
          host: getLowerCase(getQiKey(step.hostQi)),
        })}
      </Text>
      <Reading reading={readings.steps[stepIndex]} />
      <View style={styles.links}>
        {[...new Set([step.qi, step.hostQi])].map((qi) => (
          <MeridianLink key={qi} qi={qi} />
        ))}
        <TermList termIds={termIds} />
      </View>
    </DetailCard>
  );
}

export function MovementStepDetail({ result, readings, stepIndex }) {
  const yunqiText = useYunqiText();
  const { t, getPaired, getLowerCase } = yunqiText;
  const yearName = getPaired(getMovementKey('yearName', result.annualMovement));
  const balancedMovement = { ...result.annualMovement, strength: 'balanced' };

  return (
    <DetailCard
      title={getPaired(`stepName.movement.${stepIndex}`)}
      period={formatExactSpan(yunqiText, result.movementPeriods[stepIndex])}
    >
      <Text>
        {t('movementDetail.explanation', {
          host: getLowerCase(getMovementKey('tone', result.hostSteps[stepIndex])),
          guest: getLowerCase(getMovementKey('tone', result.guestSteps[stepIndex])),
        })}
      </Text>
      <Reading reading={readings.yearName} title={t('reading.yearName', { name: yearName })} />
      {readings.balancedName && (
        <Reading
          reading={readings.balancedName}
          title={t('reading.balancedName', {
            name: getPaired(getMovementKey('yearName', balancedMovement)),
          })}
        />
      )}
      <TermList termIds={['tone', 'yearName']} />
    </DetailCard>
  );
}

export function OverviewDetail({ result, readings }) {
  const { t, formatSpan } = useYunqiText();
  return (
    <DetailCard title={t('reading.overviewTitle')} period={formatSpan(result)}>
      <Reading reading={readings.overview} />
    </DetailCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginBottom: -spacing.sm,
  },
}));
