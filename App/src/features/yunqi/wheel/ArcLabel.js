import { Fragment, useId } from 'react';
import { Defs, Path, Text, TextPath } from 'react-native-svg';
import { createArcPath, isInLowerHalf } from './wheelGeometry';

const LINE_HEIGHT = 1.14;
/** The distance from the middle of a line to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

/** Draws `lines` centred on the arc at `radius`. In the lower half they are turned to read upright. */
export function ArcLabel({ layout, radius, startAngle, endAngle, lines, color }) {
  const labelId = useId();
  const isFlipped = isInLowerHalf((startAngle + endAngle) / 2);
  const angles = isFlipped ? [endAngle, startAngle] : [startAngle, endAngle];
  const getHeight = (someLines) =>
    someLines.reduce((height, { fontSize }) => height + fontSize * LINE_HEIGHT, 0);

  return lines.map(({ text, fontFamily, fontSize }, index) => {
    const lineTop = getHeight(lines.slice(0, index)) - getHeight(lines) / 2;
    const baseline = lineTop + fontSize * (LINE_HEIGHT / 2 + BASELINE_OFFSET);
    const baselineRadius = isFlipped ? radius + baseline : radius - baseline;
    const pathId = `${labelId}-${index}`;
    return (
      <Fragment key={pathId}>
        <Defs>
          <Path id={pathId} d={createArcPath(layout, baselineRadius, ...angles)} />
        </Defs>
        <Text fill={color} fontFamily={fontFamily} fontSize={fontSize} textAnchor="middle">
          <TextPath href={`#${pathId}`} startOffset="50%">
            {text}
          </TextPath>
        </Text>
      </Fragment>
    );
  });
}
