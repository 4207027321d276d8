import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, ListRow, SegmentedControl } from '../../../components';
import { getStepIndices, getYearReadings, isInPeriod } from '../../../domain/yunqi';
import { createStyles, WIDE_LAYOUT_MIN_WIDTH } from '../../../theme';
import { useScaledWindowWidth } from '../useScaledWindowWidth';
import { useYunqiText } from '../useYunqiText';
import { WheelCard } from '../wheel/WheelCard';
import { MovementStepDetail, OverviewDetail, QiStepDetail } from './SelectionDetail';
import { StepTable } from './StepTable';
import { YearPattern } from './YearPattern';
import { YearReadings } from './YearReadings';

/** From this width the wheel is about as tall as the table and its detail together. */
const DETAIL_COLUMN_MIN_WIDTH = 1240;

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

  const windowWidth = useScaledWindowWidth();
  const hasColumns = windowWidth >= WIDE_LAYOUT_MIN_WIDTH;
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
  const detail = (
    <>
      <Detail result={result} readings={readings} stepIndex={stepIndices[tab]} />
      <Card style={styles.linkCard}>
        <ListRow
          label={t('derivation.title')}
          color="accent"
          trailing={<Icon icon={ChevronRight} color="accent" />}
          onPress={onShowDerivation}
        />
      </Card>
    </>
  );
  const isDetailInColumn = windowWidth >= DETAIL_COLUMN_MIN_WIDTH;
  const columnStyle = [styles.stack, hasColumns && styles.column];

  return (
    <>
      <View style={[styles.stack, hasColumns && styles.columns]}>
        <View style={columnStyle}>
          <WheelCard
            result={result}
            options={options}
            query={query}
            stepIndices={stepIndices}
            onSelectStep={selectStep}
            onChangeDate={onChangeDate}
          />
        </View>
        <View style={columnStyle}>
          <Card style={!isDetailInColumn && styles.fill}>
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
          {isDetailInColumn && detail}
        </View>
      </View>
      {!isDetailInColumn && detail}
      <YearReadings result={result} readings={readings} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  fill: { flexGrow: 1 },
  linkCard: { paddingVertical: 0 },
}));
