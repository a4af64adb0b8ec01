import {useWindowDimensions, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../theme/layout';

export const HEADER_FADE_HEIGHT = 10;

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < layout.compactWindowHeight;
}

/** The distance from the bottom edge to the tab bar or the footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom - 8, layout.gap);
}

/** For scrolling content. Its end clears `below`, which covers the bottom. */
export function useContentStyle(
  below: 'tabBar' | 'footer' | 'homeIndicator',
): ViewStyle {
  const bottomMargin = useBottomMargin();
  const coveredHeights = {
    tabBar: bottomMargin + layout.tabBarHeight,
    footer: 0,
    homeIndicator: bottomMargin,
  };
  return {
    flexGrow: 1,
    gap: layout.gap,
    paddingHorizontal: layout.margin,
    paddingTop: HEADER_FADE_HEIGHT,
    paddingBottom: coveredHeights[below] + layout.margin,
  };
}
