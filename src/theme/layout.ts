export const layout = {
  margin: 20,
  gap: 12,
  cardPadding: 16,
  cardRadius: 16,
  controlRadius: 12,
  touchTarget: 44,
  /** For the controls of Active run. */
  runTouchTarget: 70,
  tabBarHeight: 68,
  /** Windows below this height, such as the iPhone SE's, use smaller sizes. */
  compactWindowHeight: 740,
} as const;
