import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider, SectionHeader } from '../../components';
import { createStyles } from '../../theme';

/** A titled card with a divider between its children, below an optional edge-to-edge `banner`. */
export function SettingsSection({ title, banner, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {banner}
        {Children.map(children, (child, index) => (
          <Fragment>
            {index > 0 && <Divider style={styles.divider} />}
            <View style={styles.row}>{child}</View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  card: { padding: 0, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  divider: { marginHorizontal: spacing.lg },
}));
