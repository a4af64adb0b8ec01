import type {PropsWithChildren, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {Gradient} from './Gradient';

const FOOTER_FADE_HEIGHT = 20;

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
    paddingTop: 4,
    paddingBottom: coveredHeights[below] + layout.margin,
  };
}

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
}

export function Screen({header, footer, children}: ScreenProps): ReactNode {
  const {colors} = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomMargin() + 4;
  return (
    <View style={[styles.fill, {paddingTop}]}>
      <Gradient from="backgroundStart" to="backgroundEnd" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {children}
        {footer && (
          <View
            style={[
              styles.footer,
              {paddingBottom, backgroundColor: colors.backgroundEnd},
            ]}>
            <View style={styles.footerFade}>
              <Gradient kind="fadeIn" from="backgroundEnd" to="backgroundEnd" />
            </View>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  hasTabBar?: boolean;
}

export function ScrollScreen({
  header,
  footer,
  hasTabBar = false,
  children,
}: ScrollScreenProps): ReactNode {
  const bottomElement = footer ? 'footer' : 'homeIndicator';
  const contentStyle = useContentStyle(hasTabBar ? 'tabBar' : bottomElement);
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {gap: 8, paddingHorizontal: layout.margin, paddingTop: 4},
  footerFade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
