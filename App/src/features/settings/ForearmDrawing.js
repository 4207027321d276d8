import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { VIEWPORT_COLORS } from '../../theme';

// In centimetres: x runs from the elbow to the fingertips, with 0 at the wrist crease.
const ARM_OUTLINE = [
  'M-60 -4.9 C-44 -5.6 -33 -4.4 -27 -4.1 C-22 -4.8 -17 -4.7 -11 -3.8 C-6 -3.1 -3 -2.7 0 -2.8',
  'C1.6 -2.9 2.4 -4.4 4 -5.5 C5.6 -6.6 7.4 -7.6 9.6 -8.5 C11.2 -9.1 11.9 -7.6 10.7 -6.9',
  'C9.2 -6 7.6 -5 7.4 -4.2 C7.6 -3.7 9 -3.8 10.2 -3.9',
  'L16.6 -4.5 C17.8 -4.6 18 -3 16.8 -2.8 L10.8 -1.95',
  'L17.8 -1.8 C19 -1.8 19 -0.1 17.8 -0.1 L10.9 0.1',
  'L17 1 C18.2 1.2 18 2.7 16.8 2.6 L10.4 2',
  'L14.6 3.8 C15.6 4.3 15.1 5.6 14 5.2 L9.2 3.9',
  'C6.4 4.3 2.6 3.9 0 2.8 C-3 2.6 -6 3.1 -11 3.9 C-17 4.8 -22 4.9 -27 4.2 C-33 4.3 -44 5.2 -60 4.9 Z',
].join(' ');
const CREASES = 'M0 -2.2 Q-0.3 0 0 2.2 M-26 -3 Q-26.6 0 -26 3 M7.2 -3.6 Q3.6 -2.4 1.6 -0.6';
const MERIDIAN_COURSE = 'M-60 0 H0 C4 0 6 -0.8 9 -0.9 L18 -0.95';

/** A schematic inner forearm and palm with the pericardium meridian, drawn `dpPerCm` large. */
export function ForearmDrawing({ x, y, dpPerCm, meridianColor }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${dpPerCm})`}>
      <Defs>
        <LinearGradient id="forearmSkin" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.55" stopColor={VIEWPORT_COLORS.skin} />
          <Stop offset="1" stopColor={VIEWPORT_COLORS.skinShadow} />
        </LinearGradient>
      </Defs>
      <Path d={ARM_OUTLINE} fill={VIEWPORT_COLORS.skin} />
      <Path d={ARM_OUTLINE} fill="url(#forearmSkin)" opacity={0.55} />
      <G fill="none" strokeLinecap="round">
        <Path d={CREASES} stroke={VIEWPORT_COLORS.skinShadow} strokeWidth={0.12} opacity={0.5} />
        <Path d={MERIDIAN_COURSE} stroke={meridianColor} strokeWidth={0.3} />
      </G>
    </G>
  );
}
