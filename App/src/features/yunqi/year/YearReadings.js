import { View } from 'react-native';
import { Text } from '../../../components';
import { HALF_YEAR_ROLES } from '../../../domain/yunqi';
import { createStyles, useIsWideLayout } from '../../../theme';
import { MovementChip, QiChip } from '../ElementChip';
import { Term } from '../glossary/Term';
import { getTermKey, useYunqiText } from '../useYunqiText';
import { DetailCard } from './DetailCard';
import { MeridianLink } from './MeridianLink';
import { Reading } from './Reading';

const CARD_MIN_WIDTH = 280;

function SubjectRow({ termId, children }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  return (
    <View style={styles.subjectRow}>
      <View style={styles.subject}>{children}</View>
      <Term termId={termId} label={t('glossary.question')} />
    </View>
  );
}

/** The readings of the annual movement, the 司天 and the 在泉. */
export function YearReadings({ result, readings }) {
  const styles = useStyles();
  const { t, getPaired, formatSpan } = useYunqiText();
  const isWide = useIsWideLayout();
  const cardStyle = isWide && styles.columnCard;

  return (
    <>
      <Text role="heading" variant="serifHeading" style={styles.title}>
        {t('reading.sectionTitle', { year: result.year })}
      </Text>
      <View style={[styles.cards, isWide && styles.columns]}>
        <DetailCard
          title={getPaired(getTermKey('annualMovement'))}
          period={t('reading.wholeYear')}
          style={cardStyle}
        >
          <SubjectRow termId="annualMovement">
            <MovementChip movement={result.annualMovement} form="movement" />
          </SubjectRow>
          <Reading reading={readings.movement} />
          {readings.sitianClause && (
            <Reading reading={readings.sitianClause} title={t('reading.sitianClause')} />
          )}
        </DetailCard>
        {HALF_YEAR_ROLES.map((role) => (
          <DetailCard
            key={role}
            title={getPaired(getTermKey(role))}
            period={formatSpan(result[`${role}Period`], 'monthDay')}
            style={cardStyle}
          >
            <SubjectRow termId={role}>
              <QiChip qi={result[role]} />
            </SubjectRow>
            <Reading reading={readings[role]} />
            <MeridianLink qi={result[role]} />
          </DetailCard>
        ))}
      </View>
      <Text variant="footnote" color="textSecondary">
        {t('reading.disclaimer')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: { marginTop: spacing.sm },
  subjectRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  subject: { flex: 1 },
  cards: { gap: spacing.lg },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  columnCard: { flexGrow: 1, flexBasis: CARD_MIN_WIDTH },
}));
