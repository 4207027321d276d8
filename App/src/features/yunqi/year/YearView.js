import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, ListRow, SegmentedControl } from '../../../components';
import { getStepIndices, getYearReadings, isInPeriod } from '../../../domain/yunqi';
import { createStyles, useIsWideLayout } from '../../../theme';
import { useYunqiText } from '../useYunqiText';
import { WheelCard } from '../wheel/WheelCard';
import { MovementStepDetail, OverviewDetail, QiStepDetail } from './SelectionDetail';
import { StepTable } from './StepTable';
import { YearPattern } from './YearPattern';
import { YearReadings } from './YearReadings';

const DETAILS_BY_TAB = { qi: QiStepDetail, movement: MovementStepDetail, pattern: OverviewDetail };

/** Returns the steps in effect at `query`, or for a date outside the year the nearest steps. */
function getDefaultStepIndices(result, query) {
  if (isInPeriod(result, query)) return getStepIndices(result, query);
  if (query.date <= result.spanStart) return { qi: 0, movement: 0 };
  return { qi: result.sixSteps.length - 1, movement: result.movementPeriods.length - 1 };
}

export function YearView({ result, options, query, onChangeDate, onShowDerivation }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();
  const [tab, setTab] = useState('qi');

  // A selection lasts until the date or the open year changes.
  const selectionKey = `${result.year}/${query.date}`;
  const [selection, setSelection] = useState(null);
  if (selection && selection.key !== selectionKey) setSelection(null);
  const stepIndices = { ...getDefaultStepIndices(result, query), ...selection?.stepIndices };

  function selectStep(stepType, stepIndex) {
    setSelection({ key: selectionKey, stepIndices: { ...stepIndices, [stepType]: stepIndex } });
    setTab(stepType);
  }

  const readings = getYearReadings(result);
  const Detail = DETAILS_BY_TAB[tab];
  const columnStyle = [styles.stack, isWide && styles.column];

  return (
    <>
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={columnStyle}>
          <WheelCard
            result={result}
            options={options}
            query={query}
            stepIndices={stepIndices}
            onSelectStep={selectStep}
            onChangeDate={onChangeDate}
          />
          <Card style={styles.linkCard}>
            <ListRow
              label={t('derivation.title')}
              color="accent"
              trailing={<Icon icon={ChevronRight} color="accent" />}
              onPress={onShowDerivation}
            />
          </Card>
        </View>
        <View style={columnStyle}>
          <Card>
            <SegmentedControl
              label={t('tab.label')}
              options={Object.keys(DETAILS_BY_TAB).map((value) => ({
                value,
                label: t(`tab.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'pattern' ? (
              <YearPattern result={result} />
            ) : (
              <StepTable
                result={result}
                options={options}
                stepType={tab}
                currentIndex={getStepIndices(result, query)[tab]}
                selectedIndex={stepIndices[tab]}
                onSelect={(stepIndex) => selectStep(tab, stepIndex)}
              />
            )}
          </Card>
          <Detail result={result} readings={readings} stepIndex={stepIndices[tab]} />
        </View>
      </View>
      <YearReadings result={result} readings={readings} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
  linkCard: { paddingVertical: spacing.xs },
}));
