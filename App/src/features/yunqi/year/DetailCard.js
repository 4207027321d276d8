import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { createStyles } from '../../../theme';

/** A card with a `title` and, opposite it, the `period` that it concerns. */
export function DetailCard({ title, period, style, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {period}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexGrow: 1, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
