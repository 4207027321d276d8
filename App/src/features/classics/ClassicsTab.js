import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Notice, SwitchRow } from '../../components';
import { scriptChanged } from '../../store/classicsSlice';
import { createStyles } from '../../theme';
import { BookHeader } from './BookHeader';
import { createRows } from './createRows';
import { IndicationSummary } from './IndicationSummary';
import { PointExcerpt } from './PointExcerpt';
import { useExcerpts } from './useExcerpts';

function ScriptSwitch() {
  const { t } = useTranslation('classics');
  const dispatch = useDispatch();
  const script = useSelector((state) => state.classics.script);
  return (
    <SwitchRow
      label={t('script.original')}
      value={script === 'original'}
      onChange={(isOriginal) => dispatch(scriptChanged(isOriginal ? 'original' : 'simplified'))}
    />
  );
}

function ExcerptList({ excerpts, hasText }) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  const [indicationId, setIndicationId] = useState(null);
  const [bookStates, setBookStates] = useState({});
  const setBookState = (book, state) => setBookStates({ ...bookStates, [book.id]: state });
  const matchingExcerpts = excerpts.filter(
    (excerpt) => !indicationId || excerpt.indicationIds.includes(indicationId),
  );

  function renderRow({ item: row }) {
    if (row.type === 'book') {
      return (
        <BookHeader
          book={row.book}
          excerptCount={row.excerptCount}
          isOpen={row.isOpen}
          onPress={() => setBookState(row.book, row.isOpen ? 'closed' : 'preview')}
        />
      );
    }
    if (row.type === 'more') {
      return (
        <Button
          variant="text"
          label={t('book.showMore', { count: row.hiddenCount })}
          onPress={() => setBookState(row.book, 'all')}
        />
      );
    }
    return (
      <PointExcerpt
        excerpt={row.excerpt}
        selectedIndicationId={indicationId}
        style={styles.excerpt}
      />
    );
  }

  return (
    <FlatList
      data={createRows(matchingExcerpts, bookStates)}
      renderItem={renderRow}
      // Android cannot select text in a clipped row.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <View style={styles.header}>
          {!hasText && <Notice title={t('noText.title')} message={t('noText.message')} />}
          <IndicationSummary
            excerpts={excerpts}
            selectedId={indicationId}
            onSelect={setIndicationId}
          />
          {hasText && <ScriptSwitch />}
        </View>
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

/** The excerpts of `pointCode`, grouped by book under a summary of their indications. */
export function ClassicsTab({ pointCode }) {
  const styles = useStyles();
  const { t } = useTranslation('classics');
  const { excerpts, hasText } = useExcerpts(pointCode);
  if (excerpts.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon={BookOpen}
          title={t('empty.title')}
          message={t([`empty.reason.${pointCode}`, 'empty.reason.other'])}
        />
      </ScrollView>
    );
  }
  return <ExcerptList key={pointCode} excerpts={excerpts} hasText={hasText} />;
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  header: { gap: spacing.xxs },
  excerpt: { marginBottom: spacing.sm },
}));
