import { FlatList, View } from 'react-native';
import { DetailHeader } from '../../components/DetailHeader';
import { PointListItem } from '../../components/PointListItem';
import { getMeridian, getPoint } from '../../domain/atlas';
import { createStyles } from '../../theme';
import { MeridianSummary } from './MeridianSummary';

/** A meridian's attributes, course and points. Fills its parent. */
export function MeridianDetail({ meridianId, onClose, onSelectPoint, onSelectMeridian }) {
  const styles = useStyles();
  const meridian = getMeridian(meridianId);
  const points = meridian.pointCodes.map(getPoint);
  const hasOwnPoints = points.some((point) => point.meridianId === meridianId);

  return (
    <View testID="meridian-detail" style={styles.panel}>
      <DetailHeader
        record={meridian}
        code={hasOwnPoints ? meridianId : undefined}
        titleVariant="title"
        onClose={onClose}
      />
      {/* The key resets the scroll position for each meridian. */}
      <FlatList
        key={meridianId}
        data={points}
        keyExtractor={(point) => point.code}
        renderItem={({ item }) => <PointListItem point={item} onPress={onSelectPoint} />}
        ListHeaderComponent={
          <MeridianSummary
            meridian={meridian}
            hasOwnPoints={hasOwnPoints}
            onSelectPoint={onSelectPoint}
            onSelectMeridian={onSelectMeridian}
          />
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  panel: { flex: 1, paddingTop: spacing.md },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
