export const LIGHT_COLORS = {
  background: '#F5F1E8',
  surface: '#FFFDF8',
  surfaceVariant: '#EEE8DB',
  surfaceSunken: '#F5F1E8',
  border: '#E2DACA',
  outline: '#8C8374',
  textPrimary: '#1F1C18',
  textSecondary: '#6B6357',
  accent: '#B23A2A',
  accentContainer: '#F8E6E0',
  onAccent: '#FFFDF8',
  scrim: '#0E1318',
  wood: '#CFE3CC',
  fire: '#F4CBC0',
  earth: '#F1DFA6',
  metal: '#E6E3DC',
  water: '#C3D0DE',
  transparent: 'transparent',
};

export const DARK_COLORS = {
  background: '#10151B',
  surface: '#1A212A',
  surfaceVariant: '#252E39',
  surfaceSunken: '#10151B',
  border: '#303B47',
  outline: '#76808B',
  textPrimary: '#F1ECE2',
  textSecondary: '#A6ABB1',
  accent: '#F08A72',
  accentContainer: '#3B2A29',
  onAccent: '#10151B',
  scrim: '#000000',
  wood: '#2A4634',
  fire: '#5A302B',
  earth: '#544722',
  metal: '#45484C',
  water: '#24364C',
  transparent: 'transparent',
};

export const BRAND_COLORS = { background: '#B23A2A', foreground: '#FFF6E6' };

/** The 3D viewport is dark in both themes. */
export const VIEWPORT_COLORS = {
  backgroundCenter: '#283441',
  backgroundEdge: '#0E1318',
  skin: '#B49A83',
  skinShadow: '#57433A',
  skinRim: '#B9D2F0',
  markerRing: '#FFF6E6',
  controlSurface: '#1A212A',
  controlBorder: '#3A4552',
};

/** By five-element id; `none` is a point with no element. */
export const POINT_COLORS = {
  wood: '#1FAE55',
  fire: '#E5322D',
  earth: '#FFCC1F',
  metal: '#FFFFFF',
  water: '#0A0A0C',
  none: '#1F6FFF',
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADII = { sm: 8, md: 12, lg: 16, pill: 999 };
export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 32 };
export const SHADOWS = {
  raised: '0 1px 2px rgba(0, 0, 0, 0.14)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.28)',
};

export const TOUCH_TARGET_SIZE = 44;
export const DETAIL_PANEL_WIDTH = 360;
export const WIDE_LAYOUT_MIN_WIDTH = 840;
export const SHORT_WINDOW_MAX_HEIGHT = 480;
export const TRANSITION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 1.5;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  serif: 'NotoSerifSC-Regular',
  serifSemibold: 'NotoSerifSC-SemiBold',
};

function createTextStyle(family, fontSize, lineHeight) {
  return { fontFamily: FONT_FAMILIES[family], fontSize, lineHeight };
}

export const TYPOGRAPHY = {
  caption: createTextStyle('medium', 11, 15),
  footnote: createTextStyle('regular', 13, 18),
  label: createTextStyle('medium', 13, 18),
  labelStrong: createTextStyle('semibold', 13, 18),
  body: createTextStyle('regular', 15, 22),
  bodyMedium: createTextStyle('medium', 15, 22),
  bodyStrong: createTextStyle('semibold', 15, 22),
  heading: createTextStyle('semibold', 17, 24),
  display: createTextStyle('semibold', 34, 42),
  serifSmall: createTextStyle('serif', 15, 22),
  serif: createTextStyle('serif', 17, 24),
  serifStrong: createTextStyle('serifSemibold', 17, 24),
  serifHeading: createTextStyle('serifSemibold', 22, 30),
  classical: createTextStyle('serif', 17, 30),
  title: createTextStyle('serifSemibold', 28, 38),
  pointName: createTextStyle('serifSemibold', 34, 44),
};
