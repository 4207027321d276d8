import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { FONT_FAMILIES, useTheme } from '../../../theme';
import { createSectorPath, RINGS, toPoint } from './wheelGeometry';

const MIN_CAPTION_FONT_SIZE = 11;

/** The part of the wheel that follows the date: the hub, the selection outlines and the marker. */
export function WheelOverlay({ layout, pillar, caption, selectedSegments, markerAngle }) {
  const { colors } = useTheme();
  const { size, outerRadius, isDetailed } = layout;
  const center = size / 2;
  const hubRadius = RINGS.at(-1).innerFraction * outerRadius;
  const needleStart = markerAngle !== undefined && toPoint(layout, hubRadius, markerAngle);
  const needleEnd = markerAngle !== undefined && toPoint(layout, outerRadius, markerAngle);

  return (
    <Svg width={size} height={size}>
      <Text
        x={center}
        y={center + hubRadius * 0.08}
        fill={colors.textPrimary}
        fontFamily={FONT_FAMILIES.serifSemibold}
        fontSize={hubRadius * 0.54}
        textAnchor="middle"
      >
        {pillar}
      </Text>
      <Text
        x={center}
        y={center + hubRadius * 0.48}
        fill={colors.textSecondary}
        fontFamily={FONT_FAMILIES.medium}
        fontSize={Math.max(MIN_CAPTION_FONT_SIZE, hubRadius * 0.19)}
        textAnchor="middle"
      >
        {caption}
      </Text>
      {selectedSegments.map((segment) => (
        <Path
          key={segment.id}
          d={createSectorPath(layout, segment)}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={isDetailed ? 1.6 : 1.2}
          strokeLinejoin="round"
        />
      ))}
      {needleEnd && (
        <>
          <Line
            x1={needleStart.x}
            y1={needleStart.y}
            x2={needleEnd.x}
            y2={needleEnd.y}
            stroke={colors.accent}
            strokeWidth={isDetailed ? 2 : 1.5}
          />
          <Circle
            cx={needleEnd.x}
            cy={needleEnd.y}
            r={isDetailed ? 9 : 7}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
