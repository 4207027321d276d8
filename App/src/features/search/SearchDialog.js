import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton, TextField, useActionAfterHide } from '../../components';
import { searchAtlas } from '../../domain/atlas';
import { searchIndications } from '../../domain/classics';
import { createStyles } from '../../theme';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const DIALOG_WIDTH = 560;
const DIALOG_HEIGHT = 720;
const MAX_QUERY_LENGTH = 60;

function findResults(query, isPointsOnly) {
  const matches = searchAtlas(query);
  return isPointsOnly
    ? { matches: matches.filter((match) => match.point), indications: [] }
    : { matches, indications: searchIndications(query) };
}

/** Mounted only while the dialog is open, so each search starts with an empty query. */
function SearchContent({ isPointsOnly, onSelectPoint, onSelectMeridian }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const query = text.trim();
  const { matches, indications } = useMemo(
    () => findResults(query, isPointsOnly),
    [query, isPointsOnly],
  );

  function selectBestMatch() {
    const [{ point, meridian } = {}] = matches;
    if (point) onSelectPoint(point.code);
    if (meridian) onSelectMeridian(meridian.id);
  }

  return (
    <>
      <TextField
        role="searchbox"
        label={t('field')}
        isLabelHidden
        placeholder={t(isPointsOnly ? 'pointPlaceholder' : 'placeholder')}
        icon={Search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectBestMatch}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon={CircleX}
              label={t('clearQuery')}
              color="textSecondary"
              onPress={() => setText('')}
            />
          )
        }
        style={styles.field}
      />
      {query === '' ? (
        <SearchSuggestions
          isPointsOnly={isPointsOnly}
          onSelectPoint={onSelectPoint}
          onSelectExample={setText}
        />
      ) : (
        <SearchResults
          key={query}
          query={query}
          matches={matches}
          indications={indications}
          onSelectPoint={onSelectPoint}
          onSelectMeridian={onSelectMeridian}
        />
      )}
    </>
  );
}

/**
 * Searches points, meridians and indications; without `onSelectMeridian`, points only.
 * A selection calls `onClose`, then its callback once the dialog has left the screen.
 */
export function SearchDialog({ isVisible, onClose, onSelectPoint, onSelectMeridian }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { closeThen, runPendingAction } = useActionAfterHide(onClose);
  const isPointsOnly = !onSelectMeridian;

  return (
    <Dialog
      isVisible={isVisible}
      title={t(isPointsOnly ? 'pointTitle' : 'title')}
      onClose={onClose}
      onHidden={runPendingAction}
      maxWidth={DIALOG_WIDTH}
      isScrollable={false}
      style={styles.dialog}
    >
      <SearchContent
        isPointsOnly={isPointsOnly}
        onSelectPoint={(code) => closeThen(() => onSelectPoint(code))}
        onSelectMeridian={(id) => closeThen(() => onSelectMeridian(id))}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  dialog: { height: DIALOG_HEIGHT },
  field: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
}));
