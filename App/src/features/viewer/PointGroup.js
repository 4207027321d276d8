import { View } from 'react-native';
import { Chip, ChipGroup, PointDot, SectionHeader, usePointName } from '../../components';

/** A titled list of points, each of which opens when tapped. */
export function PointGroup({ title, points, onSelectPoint }) {
  const getPointName = usePointName();
  return (
    <View>
      <SectionHeader title={title} />
      <ChipGroup>
        {points.map((point) => (
          <Chip
            key={point.code}
            label={`${getPointName(point)} ${point.code}`}
            leading={<PointDot element={point.fiveElement} size={12} />}
            onPress={() => onSelectPoint(point.code)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
