import { StyleSheet } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { SCENE_COLORS } from '../../theme/sceneTokens';
import { Label } from './Label';

const PLAIN_LEADER = { stroke: SCENE_COLORS.leader, strokeWidth: 1 };
const LEADER_STYLES = {
  point: PLAIN_LEADER,
  level: PLAIN_LEADER,
  selected: { stroke: SCENE_COLORS.selection, strokeWidth: 1.5 },
  measurement: { stroke: SCENE_COLORS.measurement, strokeWidth: 1.5 },
  landmark: { stroke: SCENE_COLORS.measurement, strokeWidth: 1 },
};

/** Draws `labels` and their leader lines in a parent of the size of `viewport`. */
export function LabelGroup({ labels, viewport, pressedKey, onActivate }) {
  return (
    <>
      <Svg aria-hidden width={viewport.width} height={viewport.height} style={styles.leaders}>
        {labels.map(({ key, kind, leader }) => (
          <Polyline
            key={key}
            points={leader.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            {...LEADER_STYLES[kind]}
          />
        ))}
      </Svg>
      {labels.map((label) => (
        <Label
          key={label.key}
          label={label}
          isPressed={label.key === pressedKey}
          onActivate={onActivate}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ leaders: { position: 'absolute', pointerEvents: 'none' } });
