import { Fragment, memo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { useYunqiText } from '../useYunqiText';
import { ArcLabel } from './ArcLabel';
import { createSectorPath, toPoint } from './wheelGeometry';
import { createSegmentLines, createTermLabels, getSegmentContent } from './wheelLabels';

const TICK_GAP = 2;

/** The part of the wheel that depends on the year alone. Memoized: a drag must not redraw it. */
export const WheelRings = memo(function WheelRings({ result, layout, segments }) {
  const { colors } = useTheme();
  const yunqiText = useYunqiText();
  const { size, outerRadius, tickLength, termBandWidth, isDetailed } = layout;

  return (
    <Svg testID="wheel-rings" width={size} height={size}>
      {segments.map((segment) => {
        const content = getSegmentContent(result, segment.ringId, segment.stepIndex);
        return (
          <Fragment key={segment.id}>
            <Path
              d={createSectorPath(layout, segment)}
              fill={colors[content.element]}
              stroke={colors.surface}
              strokeWidth={isDetailed ? 3 : 2}
            />
            <ArcLabel
              layout={layout}
              radius={(segment.innerRadius + segment.outerRadius) / 2}
              startAngle={segment.startAngle}
              endAngle={segment.endAngle}
              lines={createSegmentLines(content, segment.ringId, layout, yunqiText)}
              color={colors.textPrimary}
            />
          </Fragment>
        );
      })}
      {createTermLabels(layout, yunqiText).map(({ id, isStepStart, angle, ...label }) => {
        const color = isStepStart ? colors.textPrimary : colors.textSecondary;
        const tickStart = toPoint(layout, outerRadius + TICK_GAP, angle);
        const tickEnd = toPoint(layout, outerRadius + tickLength - TICK_GAP, angle);
        return (
          <Fragment key={id}>
            <Line x1={tickStart.x} y1={tickStart.y} x2={tickEnd.x} y2={tickEnd.y} stroke={color} />
            <ArcLabel
              {...label}
              layout={layout}
              radius={outerRadius + tickLength + termBandWidth / 2}
              color={color}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
});
