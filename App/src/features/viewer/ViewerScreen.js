import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { VIEWPORT_COLORS } from '../../theme';
import { Viewer } from './Viewer';

export function ViewerScreen({ route }) {
  const isFocused = useIsFocused();
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab can report a size of zero, which must not reset the view.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="viewer" style={styles.screen} onLayout={handleLayout}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {size && <Viewer size={size} routeParams={route.params} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: VIEWPORT_COLORS.backgroundEdge },
});
