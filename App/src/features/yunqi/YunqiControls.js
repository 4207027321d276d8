import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, SegmentedControl } from '../../components';
import { DateField } from '../../components/DateField';
import { createStyles, useIsWideLayout } from '../../theme';
import { TodayButton } from './TodayButton';
import { useScaledWindowWidth } from './useScaledWindowWidth';
import { useYunqiText } from './useYunqiText';

const VIEWS = ['year', 'derivation', 'sixtyYears'];
const VIEW_SWITCH_WIDTH = 290;
const DATE_BESIDE_TITLE_MIN_WIDTH = 350;

/**
 * The `actions` of the screen's header. In a narrow window the date shares the title's row, which
 * keeps the whole wheel in view. `dateState` comes from useYunqiDate.
 */
export function YunqiControls({ dateState, view, isCompact, onChangeView, onOpenOptions }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const isDateBesideTitle = useScaledWindowWidth() >= DATE_BESIDE_TITLE_MIN_WIDTH;
  const { query, today, setDate, resetToToday } = dateState;

  const viewSwitch = (
    <SegmentedControl
      label={t('view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={onChangeView}
      style={isWide ? { width: VIEW_SWITCH_WIDTH * fontScale } : styles.fill}
    />
  );
  const dateField = (
    <DateField
      value={query?.date ?? null}
      onChange={setDate}
      hasStepButtons={!isCompact}
      dateStyle={isCompact ? 'short' : 'full'}
      style={isCompact && styles.grow}
    />
  );
  const buttons = (
    <View style={[styles.buttons, isCompact && styles.compactButtons]}>
      <TodayButton today={today} isCompact={isCompact} onPress={resetToToday} />
      <IconButton icon={SlidersHorizontal} label={t('options.title')} onPress={onOpenOptions} />
    </View>
  );

  if (isWide) {
    return (
      <View style={styles.row}>
        {viewSwitch}
        {dateField}
        {buttons}
      </View>
    );
  }
  return (
    <>
      {dateField}
      {!isDateBesideTitle && buttons}
      <View style={[styles.row, styles.lastRow]}>
        {viewSwitch}
        {isDateBesideTitle && buttons}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  lastRow: { width: '100%', marginVertical: -spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  compactButtons: { gap: 0, marginRight: -spacing.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
}));
