import { View } from 'react-native';
import { createStyles } from '../theme';

export function Divider({ style }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
