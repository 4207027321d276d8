import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { Text, usePointName } from '../../components';
import { getMeridian, getPoint } from '../../domain/atlas';
import { getMarkerRadiusDp } from '../../scene/markerSize';
import { createStyles, POINT_COLORS, VIEWPORT_COLORS } from '../../theme';
import { ForearmDrawing } from './ForearmDrawing';

const ASPECT_RATIO = 2;
/** The visible part of the drawing, in its centimetres. */
const VIEW_CM = { left: -33, width: 55 };
const LABEL_WIDTH = 120;

/** Typical adult positions in the drawing's centimetres. */
const MARKERS = [
  { code: 'PC3', x: -26, y: 0, hasLabel: true },
  { code: 'PC4', x: -10.8, y: 0 },
  { code: 'PC6', x: -4.3, y: 0, hasLabel: true },
  { code: 'PC7', x: 0, y: 0 },
  { code: 'PC8', x: 6.5, y: -0.6 },
  { code: 'PC9', x: 18, y: -0.95 },
];
const HINT_CENTER = MARKERS.find(({ code }) => code === 'PC6');

function PreviewContent({ width, height }) {
  const styles = useStyles();
  const getPointName = usePointName();
  const { pointSize, hintRadiusCm } = useSelector((state) => state.settings);
  const dpPerCm = width / VIEW_CM.width;
  const getX = (xCm) => (xCm - VIEW_CM.left) * dpPerCm;
  const getY = (yCm) => height / 2 + yCm * dpPerCm;

  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id="previewBackground" r="75%">
            <Stop offset="0" stopColor={VIEWPORT_COLORS.backgroundCenter} />
            <Stop offset="1" stopColor={VIEWPORT_COLORS.backgroundEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#previewBackground)" />
        <ForearmDrawing
          x={getX(0)}
          y={getY(0)}
          dpPerCm={dpPerCm}
          meridianColor={getMeridian('PC').color}
        />
        <Circle
          testID="preview-hint-circle"
          cx={getX(HINT_CENTER.x)}
          cy={getY(HINT_CENTER.y)}
          r={hintRadiusCm * dpPerCm}
          fill={VIEWPORT_COLORS.markerRing}
          fillOpacity={0.1}
          stroke={VIEWPORT_COLORS.markerRing}
          strokeOpacity={0.8}
          strokeDasharray="4 4"
        />
        <G stroke={VIEWPORT_COLORS.markerRing} strokeWidth={1.5}>
          {MARKERS.map(({ code, x, y }) => (
            <Circle
              key={code}
              testID={`preview-marker-${code}`}
              cx={getX(x)}
              cy={getY(y)}
              r={getMarkerRadiusDp(0.01 / dpPerCm, pointSize)}
              fill={POINT_COLORS[getPoint(code).fiveElement ?? 'none']}
            />
          ))}
        </G>
      </Svg>
      {MARKERS.filter(({ hasLabel }) => hasLabel).map(({ code, x, y }) => (
        <View key={code} style={[styles.labelAnchor, { left: getX(x), top: getY(y) }]}>
          <Text variant="serifSmall" allowFontScaling={false} style={styles.label}>
            {getPointName(getPoint(code))}
          </Text>
        </View>
      ))}
    </>
  );
}

/** Shows the label language, the point size and the hint radius, to scale on a forearm. */
export function AtlasPreview() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const [size, setSize] = useState(null);
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.preview}
    >
      <View style={styles.content}>
        {size?.width > 0 && <PreviewContent width={size.width} height={size.height} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  preview: { aspectRatio: ASPECT_RATIO, backgroundColor: VIEWPORT_COLORS.backgroundEdge },
  content: { position: 'absolute' },
  labelAnchor: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: spacing.lg,
    alignItems: 'center',
  },
  label: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    color: VIEWPORT_COLORS.markerRing,
    backgroundColor: VIEWPORT_COLORS.controlSurface,
  },
}));
