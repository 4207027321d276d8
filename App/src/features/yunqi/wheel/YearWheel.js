import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { addDays, MAX_DATE, MIN_DATE } from '../../../domain/calendar';
import { useYunqiText } from '../useYunqiText';
import { MarkerHandle } from './MarkerHandle';
import {
  createDateScale,
  createSegments,
  createWheelLayout,
  findSegment,
  toPoint,
  toPolar,
} from './wheelGeometry';
import { WheelOverlay } from './WheelOverlay';
import { WheelRings } from './WheelRings';

const SCREEN_READER_STEP_DAYS = 7;

function clampDate(date) {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}

/**
 * The year as four rings. `date` is null when the chosen date is outside the year. A drag reports
 * `previewDate` through `onPreviewDate`, and calls `onChangeDate` only on release.
 */
export function YearWheel({
  size,
  result,
  terms,
  date,
  previewDate,
  stepIndices,
  onSelectStep,
  onPreviewDate,
  onChangeDate,
}) {
  const { t, isChinese, formatDay } = useYunqiText();
  const { layout, dateScale, segments } = useMemo(() => {
    const layout = createWheelLayout(size, isChinese ? 1 : 2);
    const dateScale = createDateScale(terms);
    return { layout, dateScale, segments: createSegments(result, layout, dateScale) };
  }, [size, isChinese, terms, result]);

  const getDateAt = (position) => clampDate(dateScale.getDate(toPolar(layout, position).angle));

  const tap = Gesture.Tap()
    .withTestId('wheel-tap')
    .runOnJS(true)
    .onStart((position) => {
      const segment = findSegment(segments, toPolar(layout, position));
      if (segment) onSelectStep(segment.stepType, segment.stepIndex);
    });

  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={t('wheel.description', { year: result.year })}>
          <WheelRings result={result} layout={layout} segments={segments} />
          <View style={StyleSheet.absoluteFill}>
            <WheelOverlay
              layout={layout}
              pillar={result.yearPillar}
              caption={previewDate ? formatDay(previewDate, 'monthDay') : String(result.year)}
              selectedSegments={segments.filter(
                ({ stepType, stepIndex }) => stepIndices[stepType] === stepIndex,
              )}
              markerAngle={date ? dateScale.getMiddayAngle(previewDate ?? date) : undefined}
            />
          </View>
        </View>
      </GestureDetector>
      {date && (
        <MarkerHandle
          position={toPoint(layout, layout.outerRadius, dateScale.getMiddayAngle(date))}
          label={t('wheel.marker')}
          valueText={formatDay(previewDate ?? date)}
          onMove={(position) => onPreviewDate(getDateAt(position))}
          onRelease={(position) => onChangeDate(getDateAt(position))}
          onFinalize={() => onPreviewDate(null)}
          onStep={(sign) => onChangeDate(clampDate(addDays(date, sign * SCREEN_READER_STEP_DAYS)))}
        />
      )}
    </>
  );
}
