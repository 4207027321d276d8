import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRef, useState } from 'react';
import { EmptyState, Screen } from '../../components';
import { GlossaryProvider } from './glossary/GlossaryProvider';
import { OptionsDialog } from './OptionsDialog';
import { useScaledWindowWidth } from './useScaledWindowWidth';
import { useYunqiDate } from './useYunqiDate';
import { useYunqiText } from './useYunqiText';
import { YunqiControls } from './YunqiControls';
import { YunqiResults } from './YunqiResults';

const MAX_CONTENT_WIDTH = 1400;
const FULL_HEADER_MIN_WIDTH = 800;

export function YunqiScreen() {
  const { t } = useYunqiText();
  const isCompact = useScaledWindowWidth() < FULL_HEADER_MIN_WIDTH;
  const dateState = useYunqiDate();
  const { options, query, setDate, resetToToday } = dateState;
  const [view, setView] = useState('year');
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const scrollRef = useRef(null);

  function changeView(nextView) {
    setView(nextView);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    <GlossaryProvider>
      <Screen
        title={t(isCompact ? 'shortTitle' : 'title')}
        badge={t('common:forReference')}
        actions={
          <YunqiControls
            dateState={dateState}
            view={view}
            isCompact={isCompact}
            onChangeView={changeView}
            onOpenOptions={() => setAreOptionsVisible(true)}
          />
        }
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
