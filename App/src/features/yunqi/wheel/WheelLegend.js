import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components';
import { createStyles, ICON_SIZES, useTheme } from '../../../theme';
import { Term } from '../glossary/Term';
import { getTermKey, useYunqiText } from '../useYunqiText';
import { RINGS } from './wheelGeometry';
import { getSegmentContent } from './wheelLabels';

/** Quarter circles in a 24-unit box, from the outside in. */
const RING_ICON_PATHS = [22, 17, 12, 7].map(
  (radius) => `M${24 - radius} 24A${radius} ${radius} 0 0 1 24 ${24 - radius}`,
);

function RingIcon({ ringIndex }) {
  const { colors } = useTheme();
  return (
    <Svg width={ICON_SIZES.md} height={ICON_SIZES.md} viewBox="0 0 24 24">
      {RING_ICON_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={index === ringIndex ? colors.textPrimary : colors.border}
          strokeWidth={3.4}
        />
      ))}
    </Svg>
  );
}

/** Names each ring and its selected segment, in `columnCount` columns. */
export function WheelLegend({ result, stepIndices, columnCount }) {
  const styles = useStyles();
  const { t } = useYunqiText();
  return (
    <View style={styles.legend}>
      {RINGS.map(({ id, stepType }, ringIndex) => (
        <View key={id} style={[styles.item, { width: `${100 / columnCount}%` }]}>
          <RingIcon ringIndex={ringIndex} />
          <Term termId={id} label={t(getTermKey(id))} style={styles.term}>
            <Text variant="labelStrong">
              {t(getSegmentContent(result, id, stepIndices[stepType]).nameKey)}
            </Text>
          </Term>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  term: { flex: 1 },
}));
