import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState, Notice, Screen, SegmentedControl, useScreenGutter } from '../../components';
import { loadSavedViews } from '../../store/saved-views/savedViewThunks';
import { selectSavedViews } from '../../store/savedViewsSlice';
import { createStyles, useHasRail, useTheme } from '../../theme';
import { SavedViewGrid } from './SavedViewGrid';
import { useViewActions } from './useViewActions';
import { useViewOpener } from './useViewOpener';

const FILTERS = ['all', 'preset', 'annotation'];
const WIDE_FILTER_WIDTH = 360;

export function SavedViewsScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('savedViews');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasRail = useHasRail();
  const gutter = useScreenGutter();
  const { status, unreadableCount } = useSelector((state) => state.savedViews);
  const views = useSelector(selectSavedViews);
  const [filter, setFilter] = useState('all');
  const showViewer = () => navigation.navigate('Atlas');
  const { requestOpen, confirmDialog } = useViewOpener(showViewer);
  const { actions, dialogs } = useViewActions();
  const filteredViews = views.filter((view) => filter === 'all' || view.kind === filter);

  function renderContent() {
    if (status === 'loading') {
      return (
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.fill} />
      );
    }
    if (status === 'failed') {
      return (
        <EmptyState
          icon={TriangleAlert}
          message={t('error.load')}
          actionLabel={t('common:retry')}
          onAction={() => dispatch(loadSavedViews())}
        />
      );
    }
    if (filteredViews.length === 0) {
      return (
        <EmptyState
          icon={Bookmark}
          message={t(`empty.${views.length === 0 ? 'all' : filter}`)}
          actionLabel={t('openViewer')}
          onAction={showViewer}
        />
      );
    }
    return <SavedViewGrid views={filteredViews} onOpen={requestOpen} {...actions} />;
  }

  return (
    <Screen
      title={t('heading')}
      isScrollable={false}
      actions={
        views.length > 0 && (
          <SegmentedControl
            label={t('filter.label')}
            options={FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
            style={{ width: hasRail ? WIDE_FILTER_WIDTH : '100%' }}
          />
        )
      }
    >
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('unreadable', { unreadableCount })}
          style={{ marginHorizontal: gutter }}
        />
      )}
      {renderContent()}
      {confirmDialog}
      {dialogs}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
