import { View } from 'react-native';
import { createStyles } from '../theme';
import { Text } from './Text';

export function SectionHeader({ title, trailing, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
