import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components';
import { createStyles, ICON_SIZES, useTheme } from '../../../theme';
import { Term } from '../glossary/Term';
import { useYunqiText } from '../useYunqiText';
import { RINGS } from './wheelGeometry';
import { getSegmentContent } from './wheelLabels';

/** In a 24-unit box, from the outside in. */
const RING_ICON_RADII = [10.8, 8, 5.2, 2.4];

function RingIcon({ ringIndex }) {
  const { colors } = useTheme();
  return (
    <Svg width={ICON_SIZES.lg} height={ICON_SIZES.lg} viewBox="-12 -12 24 24">
      {RING_ICON_RADII.map((radius, index) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={index === ringIndex ? colors.textPrimary : colors.border}
          strokeWidth={2}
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
          <Term termId={id} style={styles.term}>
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  term: { flex: 1 },
}));
