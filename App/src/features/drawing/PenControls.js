import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Svg, { Path } from 'react-native-svg';
import { Slider, Touchable } from '../../components';
import { PEN_WIDTH_RANGE } from '../../domain/drawing';
import { penChanged } from '../../store/drawingSlice';
import { createStyles, TOUCH_TARGET_SIZE, VIEWPORT_COLORS } from '../../theme';
import { PEN_COLORS } from '../../theme/drawingTokens';

const SWATCH_SIZE = 24;
const PREVIEW_SIZE = { width: 72, height: 44 };
const PREVIEW_PATH = 'M12 28 C24 6 32 12 36 22 S50 38 60 16';

export function PenColors() {
  const styles = useStyles();
  const { t } = useTranslation('drawing');
  const dispatch = useDispatch();
  const { pen, isErasing } = useSelector((state) => state.drawing);

  return (
    <View role="radiogroup" aria-label={t('color.label')} style={styles.colors}>
      {Object.entries(PEN_COLORS).map(([name, color]) => {
        const isSelected = color === pen.color && !isErasing;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`color.${name}`)}
            aria-checked={isSelected}
            onPress={() => dispatch(penChanged({ color }))}
            style={styles.target}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PenWidth() {
  const styles = useStyles();
  const { t } = useTranslation('drawing');
  const dispatch = useDispatch();
  const pen = useSelector((state) => state.drawing.pen);

  return (
    <View style={styles.width}>
      <View aria-hidden style={styles.preview}>
        <Svg {...PREVIEW_SIZE}>
          <Path
            d={PREVIEW_PATH}
            fill="none"
            stroke={pen.color}
            strokeWidth={pen.width}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Slider
        label={t('width.label')}
        valueText={t('width.value', { width: pen.width })}
        value={pen.width}
        {...PEN_WIDTH_RANGE}
        onChange={(width) => dispatch(penChanged({ width }))}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  colors: { flexDirection: 'row' },
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.textPrimary },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  width: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
  },
  preview: { borderRadius: radii.md, backgroundColor: VIEWPORT_COLORS.skin },
  slider: { flex: 1 },
}));
