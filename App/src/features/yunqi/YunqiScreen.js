import CalendarX from 'lucide-react-native/icons/calendar-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState, IconButton, Screen, SegmentedControl } from '../../components';
import { DateField } from '../../components/DateField';
import { createStyles, useIsWideLayout } from '../../theme';
import { GlossaryProvider } from './glossary/GlossaryProvider';
import { OptionsDialog } from './OptionsDialog';
import { TodayButton } from './TodayButton';
import { useScaledWindowWidth } from './useScaledWindowWidth';
import { useYunqiDate } from './useYunqiDate';
import { useYunqiText } from './useYunqiText';
import { YunqiResults } from './YunqiResults';

const VIEWS = ['year', 'derivation', 'sixtyYears'];
const MAX_CONTENT_WIDTH = 1400;
const FULL_HEADER_MIN_WIDTH = 600;
const VIEW_SWITCH_WIDTH = { wide: 290, min: 232 };

export function YunqiScreen() {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const isCompact = useScaledWindowWidth() < FULL_HEADER_MIN_WIDTH;
  const { options, query, today, setDate, resetToToday } = useYunqiDate();
  const [view, setView] = useState('year');
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const scrollRef = useRef(null);

  function changeView(nextView) {
    setView(nextView);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const viewSwitch = (
    <SegmentedControl
      label={t('view.label')}
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={changeView}
      style={
        isWide
          ? { width: VIEW_SWITCH_WIDTH.wide * fontScale }
          : [styles.grow, { flexBasis: VIEW_SWITCH_WIDTH.min }]
      }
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
      <IconButton
        icon={SlidersHorizontal}
        label={t('options.title')}
        onPress={() => setAreOptionsVisible(true)}
      />
    </View>
  );
  // In a narrow window the date shares the title's row, which keeps the whole wheel in view.
  const controls = isWide ? (
    <View style={styles.controls}>
      {viewSwitch}
      {dateField}
      {buttons}
    </View>
  ) : (
    <>
      {dateField}
      <View style={[styles.controls, styles.secondRow]}>
        {viewSwitch}
        {buttons}
      </View>
    </>
  );

  return (
    <GlossaryProvider>
      <Screen
        title={t(isCompact ? 'shortTitle' : 'title')}
        badge={t('common:forReference')}
        actions={controls}
        maxWidth={MAX_CONTENT_WIDTH}
        scrollProps={{ ref: scrollRef }}
      >
        {query ? (
          <YunqiResults
            view={view}
            query={query}
            options={options}
            onChangeView={changeView}
            onChangeDate={setDate}
          />
        ) : (
          <EmptyState
            icon={CalendarX}
            title={t('invalidDate.title')}
            message={t('invalidDate.message')}
            actionLabel={t('invalidDate.action')}
            onAction={resetToToday}
          />
        )}
      </Screen>
      <OptionsDialog isVisible={areOptionsVisible} onClose={() => setAreOptionsVisible(false)} />
    </GlossaryProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  compactButtons: { gap: 0, marginRight: -spacing.sm },
  secondRow: { width: '100%', marginVertical: -spacing.xs },
  grow: { flexGrow: 1 },
}));
