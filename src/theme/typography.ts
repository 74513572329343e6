import { StyleSheet } from 'react-native';
import { colors } from './colors';

/** One family per weight, named by PostScript name, so that iOS and Android resolve the same file. */
export const fonts = {
  regular: 'PublicSans-Regular',
  semiBold: 'PublicSans-SemiBold',
  bold: 'PublicSans-Bold',
  display: 'Bitter-Bold',
} as const;

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 36, lineHeight: 44, color: colors.text },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30, color: colors.text },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.text },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, color: colors.text },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.white },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.text },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20, color: colors.heading },
  supporting: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, color: colors.supporting },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.hint },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, color: colors.text },
  section: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.accent,
  },
});

export type TextVariant = keyof typeof textStyles;
