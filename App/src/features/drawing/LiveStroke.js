import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Svg, { Path } from 'react-native-svg';

function toPathData(samples) {
  const coordinates = samples.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${coordinates[0]}L${coordinates.join(' ')}`;
}

/**
 * Shows the stroke in progress. The camera is still while one finger draws, so a flat path over the
 * viewport looks the same as ink on the body and costs no 3D frame.
 */
export function LiveStroke({ ref }) {
  const pen = useSelector((state) => state.drawing.pen);
  const [{ segments }, setStroke] = useState({ segments: [] });
  useImperativeHandle(ref, () => ({ showSegments: (segments) => setStroke({ segments }) }), []);

  if (segments.length === 0) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <Path
          d={segments.map(toPathData).join('')}
          fill="none"
          stroke={pen.color}
          strokeWidth={pen.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
