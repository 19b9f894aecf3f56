import { StyleSheet } from 'react-native';

/** Each name is both the Android file name and the iOS PostScript name of one weight. */
export const FONTS = {
  display: 'SpaceGrotesk-SemiBold',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
  serif: 'Literata-Regular',
  dyslexic: 'OpenDyslexic-Regular',
  legible: 'AtkinsonHyperlegible-Regular',
} as const;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  figure: { fontFamily: FONTS.display, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  prose: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 24 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
