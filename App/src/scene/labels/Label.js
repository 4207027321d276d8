import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { createStyles, FONT_FAMILIES } from '../../theme';
import { SCENE_COLORS } from '../../theme/sceneTokens';
import { LABEL_PADDING, LABEL_TEXT_GAP, LABEL_TEXT_VARIANTS } from './labelMetrics';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** A label hugs the side of its estimated rectangle that the leader line reaches. */
const ALIGNMENTS = { [-1]: 'flex-end', 0: 'stretch', 1: 'flex-start' };

/**
 * One placed label. Touches on it reach the scene's gestures, so that a drag may start on it and a
 * tap is resolved with the markers. A screen reader activates it through `onActivate(marker)`.
 */
export const Label = memo(function Label({ label, isPressed, onActivate }) {
  const styles = useStyles();
  const { kind, rect, direction, text, textVariant, code, marker, isOverSkin } = label;
  const buttonProps = marker && {
    role: 'button',
    'aria-label': `${text} ${code}`,
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: () => onActivate(marker),
  };
  const frame = { left: rect.x, top: rect.y, width: rect.width, height: rect.height };

  return (
    <View style={[styles.frame, frame, { alignItems: ALIGNMENTS[direction] }]}>
      <View
        accessible
        testID={`scene-label-${kind}`}
        {...buttonProps}
        style={[
          styles.label,
          isOverSkin && styles.backing,
          styles[kind],
          isPressed && kind === 'point' && styles.pressed,
        ]}
      >
        <Text variant={textVariant} numberOfLines={1} style={styles[`${kind}Text`]}>
          {text}
        </Text>
        {code && (
          <Text variant={LABEL_TEXT_VARIANTS.code} style={styles[`${kind}Code`]}>
            {code}
          </Text>
        )}
      </View>
    </View>
  );
});

function getPadding(kind) {
  const { horizontal, vertical } = LABEL_PADDING[kind];
  return { paddingHorizontal: horizontal, paddingVertical: vertical };
}

const useStyles = createStyles(({ radii }) => ({
  frame: { position: 'absolute', justifyContent: 'center' },
  label: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: LABEL_TEXT_GAP,
    borderRadius: radii.sm,
  },
  backing: { backgroundColor: SCENE_COLORS.labelBacking },
  pressed: { backgroundColor: SCENE_COLORS.labelPressed },

  point: getPadding('point'),
  pointText: { color: SCENE_COLORS.labelText },
  pointCode: { color: SCENE_COLORS.labelSecondaryText },

  selected: {
    ...getPadding('selected'),
    borderRadius: radii.pill,
    backgroundColor: SCENE_COLORS.selection,
  },
  selectedText: { color: SCENE_COLORS.onSelection },
  selectedCode: { color: SCENE_COLORS.onSelection, fontFamily: FONT_FAMILIES.semibold },

  measurement: {
    ...getPadding('measurement'),
    borderRadius: radii.pill,
    backgroundColor: SCENE_COLORS.measurement,
  },
  measurementText: { color: SCENE_COLORS.onMeasurement, fontFamily: FONT_FAMILIES.semibold },

  landmark: { ...getPadding('landmark'), backgroundColor: SCENE_COLORS.labelBacking },
  landmarkText: { color: SCENE_COLORS.measurement },

  level: getPadding('level'),
  levelText: { color: SCENE_COLORS.labelSecondaryText },
}));
