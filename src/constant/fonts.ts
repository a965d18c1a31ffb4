/** A weight is a family of its own: with `fontWeight`, Android falls back to the system font. */
export const FONTS = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export type Weight = keyof typeof FONTS;

/** How far text follows the phone's font size. */
export const MAX_FONT_SCALE = 1.6;
