import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require('../../generated/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../../generated/fonts/Inter-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../../generated/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.serif]: require('../../generated/fonts/NotoSerifSC-Regular.ttf'),
  [FONT_FAMILIES.serifSemibold]: require('../../generated/fonts/NotoSerifSC-SemiBold.ttf'),
};
