import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenGutter } from '../../components';
import { createStyles, SPACING, useIsShortWindow } from '../../theme';
import { SavedViewCard } from './SavedViewCard';

const MAX_CARD_WIDTH = 280;
/** Leaves room for a whole card on a phone in landscape. */
const SHORT_WINDOW_MAX_CARD_WIDTH = 200;
const MIN_COLUMN_COUNT = 2;
const GAP = SPACING.md;

export function SavedViewGrid({ views, ...cardProps }) {
  const styles = useStyles();
  const gutter = useScreenGutter();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const contentWidth = width - 2 * gutter;
  const maxCardWidth = useIsShortWindow() ? SHORT_WINDOW_MAX_CARD_WIDTH : MAX_CARD_WIDTH;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(contentWidth / maxCardWidth));
  const cardWidth = (contentWidth - GAP * (columnCount - 1)) / columnCount;

  return (
    <View
      testID="saved-view-grid"
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <FlatList
          // FlatList cannot change its column count while mounted.
          key={columnCount}
          data={views}
          numColumns={columnCount}
          initialNumToRender={4}
          windowSize={5}
          columnWrapperStyle={styles.row}
          contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: insets.bottom }}
          renderItem={({ item }) => <SavedViewCard view={item} width={cardWidth} {...cardProps} />}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { flex: 1 },
  row: { gap: GAP, paddingBottom: GAP },
}));
