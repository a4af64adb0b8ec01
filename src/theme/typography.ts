import type {TextStyle} from 'react-native';

export const fonts = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  number: 'BarlowSemiCondensed-Bold',
} as const;

export const textStyles = {
  title: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 41},
  heading: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 29},
  subheading: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 25},
  strong: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 19},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19},
  small: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  number: {fontFamily: fonts.number, fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Upper limits for Dynamic Type. Text that is already large grows least. */
export const maxFontScales: Record<TextVariant, number> = {
  title: 1.25,
  heading: 1.5,
  subheading: 1.6,
  strong: 1.8,
  body: 2,
  caption: 1.7,
  captionStrong: 1.6,
  small: 1.3,
  label: 1.3,
  number: 1.2,
};
