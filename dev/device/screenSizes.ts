/** iPhone SE, iPhone 16 and iPhone 16 Pro Max, in points. */
export const SCREEN_SIZES = {
  small: {width: 375, height: 667},
  standard: {width: 393, height: 852},
  large: {width: 440, height: 956},
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
