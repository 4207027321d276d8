import { View } from 'react-native';
import { BRAND_COLORS, FONT_FAMILIES } from '../theme';
import { Text } from './Text';

/** The app icon, `size` dp square. */
export function AppMark({ size = 40 }) {
  const square = {
    width: size,
    height: size,
    alignItems: 'center',
    borderRadius: size / 4,
    backgroundColor: BRAND_COLORS.background,
  };
  const glyph = {
    fontFamily: FONT_FAMILIES.serifSemibold,
    fontSize: size * 0.62,
    lineHeight: size * 0.96,
    color: BRAND_COLORS.foreground,
  };
  return (
    <View aria-hidden style={square}>
      <Text allowFontScaling={false} style={glyph}>
        明
      </Text>
    </View>
  );
}
