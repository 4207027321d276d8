import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { organToggled } from '../../store/seeThroughSlice';
import { createStyles, useFontScale } from '../../theme';
import { OrganTile } from './OrganTile';

/** Fits the longest word, "Gallbladder", at a font scale of 1. */
const MIN_TILE_WIDTH = 78;
const MAX_COLUMN_COUNT = 6;
/** Of the docked panel, until the first layout. */
const INITIAL_WIDTH = 260;

export function OrganGrid({ organs }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const organIds = useSelector((state) => state.seeThrough.organIds);
  const fontScale = useFontScale();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const columnCount = Math.min(Math.floor(width / (MIN_TILE_WIDTH * fontScale)), MAX_COLUMN_COUNT);
  const tileWidth = Math.floor(width / Math.max(columnCount, 1));

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {organs.map(({ id }) => (
        <OrganTile
          key={id}
          organId={id}
          width={tileWidth}
          isVisible={organIds.includes(id)}
          onPress={() => dispatch(organToggled(id))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xxs },
}));
