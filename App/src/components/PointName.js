import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStyles } from '../theme';
import { PointDot } from './PointDot';
import { Text } from './Text';

/** Returns `getPointName(point)`, which follows the label language setting. */
export function usePointName() {
  const isPinyin = useSelector((state) => state.settings.labelLanguage === 'pinyin');
  return (point) => (isPinyin ? point.pinyin : point.nameZh);
}

/** A point's marker colour, name in the label language, and code. */
export function PointName({ point }) {
  const styles = useStyles();
  const getPointName = usePointName();
  return (
    <View style={styles.row}>
      <PointDot element={point.fiveElement} />
      <Text variant="serifStrong">{getPointName(point)}</Text>
      <Text variant="footnote" color="textSecondary">
        {point.code}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
