import { View } from 'react-native';
import { createStyles } from '../theme';
import { Text } from './Text';

/** `trailing` follows the title, below it if it does not fit. */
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
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
