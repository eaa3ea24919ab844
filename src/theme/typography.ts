import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'BarlowCondensed_500Medium',
  displayStrong: 'BarlowCondensed_600SemiBold',
  text: 'Manrope_500Medium',
  textStrong: 'Manrope_700Bold',
} as const;

export const MAX_FONT_SCALE = 1.5;

function createTimeStyle(fontSize: number): TextStyle & { fontSize: number } {
  return {
    fontFamily: fontFamilies.display,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    fontVariant: ['tabular-nums'],
  };
}

export const textVariants = {
  titleLarge: { fontFamily: fontFamilies.displayStrong, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: fontFamilies.displayStrong, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.textStrong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.text, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.textStrong, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.text, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamilies.textStrong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.text, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.textStrong, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.textStrong,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  timeSmall: createTimeStyle(19),
  time: createTimeStyle(23),
  timeLarge: createTimeStyle(28),
  timeDisplay: createTimeStyle(56),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
