// Design tokens that are the same in light and dark.
export * from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };
export const radius = { chip: 8, button: 14, card: 20, sheet: 24, round: 999 };
export const sizes = { touchTarget: 44, mainButton: 52 };

export const fonts = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

/** As on iOS and Android, text that is large already grows less: at most by its `maxScale`. */
export const typography = {
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, maxScale: 1.9 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, maxScale: 1.7 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, maxScale: 1.5 },
  amount: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35, maxScale: 1.3 },
  amountLarge: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, maxScale: 1.25 },
};

/** The app's own text size setting, applied on top of the device's. Devices store these keys. */
export const TEXT_SCALES = { normal: 1, large: 1.2, largest: 1.4, double: 2 };

/** The limit on the two scales combined. */
export const MAX_TEXT_SCALE = 2;

/** The limit in bars that do not scroll, which must leave room for the content. */
export const MAX_BAR_TEXT_SCALE = 1.35;
