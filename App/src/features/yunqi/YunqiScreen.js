import CalendarX from 'lucide-react-native/icons/calendar-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, EmptyState, IconButton, Screen, SegmentedControl } from '../../components';
import { DateField } from '../../components/DateField';
import { createStyles, useIsWideLayout } from '../../theme';
import { GlossaryProvider } from './glossary/GlossaryProvider';
import { OptionsDialog } from './OptionsDialog';
import { useScaledWindowWidth } from './useScaledWindowWidth';
import { useYunqiDate } from './useYunqiDate';
import { useYunqiText } from './useYunqiText';
import { YunqiResults } from './YunqiResults';

const VIEWS = ['year', 'derivation', 'sixtyYears'];
const MAX_CONTENT_WIDTH = 1400;
const FULL_TITLE_MIN_WIDTH = 480;
const VIEW_SWITCH_WIDTH = 290;

export function YunqiScreen() {
  const styles = useStyles();
  const { t } = useYunqiText();
  const isWide = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const hasFullTitle = useScaledWindowWidth() >= FULL_TITLE_MIN_WIDTH;
  const { options, query, setDate, resetToToday } = useYunqiDate();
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
      style={isWide ? { width: VIEW_SWITCH_WIDTH * fontScale } : styles.fullWidth}
    />
  );
  const controls = (
    <View style={[styles.controls, !isWide && styles.fullWidth]}>
      {isWide && viewSwitch}
      <DateField
        value={query?.date ?? null}
        onChange={setDate}
        hasStepButtons={isWide}
        style={!isWide && styles.narrowDateField}
      />
      <View style={styles.buttons}>
        <Button label={t('today')} onPress={resetToToday} />
        <IconButton
          icon={SlidersHorizontal}
          label={t('options.title')}
          onPress={() => setAreOptionsVisible(true)}
        />
      </View>
      {!isWide && viewSwitch}
    </View>
  );

  return (
    <GlossaryProvider>
      <Screen
        title={t(hasFullTitle ? 'title' : 'shortTitle')}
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
  fullWidth: { width: '100%' },
  narrowDateField: { flexGrow: 1 },
}));
