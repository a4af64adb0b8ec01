import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../theme/layout';
import {BackgroundFade, Gradient} from './Gradient';
import {
  HEADER_FADE_HEIGHT,
  useBottomMargin,
  useContentStyle,
} from './screenLayout';
import {useMeasuredSize} from './useMeasuredSize';

const FOOTER_FADE_HEIGHT = 20;

interface ScreenProps extends PropsWithChildren {
  /** Scrolling content fades out below it. */
  header?: ReactNode;
  /** Stays above the home indicator. */
  footer?: ReactNode;
  /** Only for a screen with a text field: keyboard events reach every screen. */
  avoidsKeyboard?: boolean;
}

function Footer({children}: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomMargin() + 4;
  const [top, setTop] = useState<number | null>(null);
  return (
    <>
      {top !== null && (
        <BackgroundFade transparentY={top - FOOTER_FADE_HEIGHT} opaqueY={top} />
      )}
      <View
        onLayout={event => setTop(event.nativeEvent.layout.y)}
        style={[styles.footer, {paddingBottom}]}>
        {children}
      </View>
    </>
  );
}

export function Screen({
  header,
  footer,
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const {height: headerHeight, onLayout} = useMeasuredSize();
  const headerBottom = paddingTop + headerHeight;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      style={[styles.fill, {paddingTop}]}>
      <Gradient from="backgroundStart" to="backgroundEnd" />
      <View onLayout={onLayout}>{header}</View>
      {children}
      {headerHeight > 0 && (
        <BackgroundFade
          transparentY={headerBottom + HEADER_FADE_HEIGHT}
          opaqueY={headerBottom}
        />
      )}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  hasTabBar?: boolean;
}

export function ScrollScreen({
  hasTabBar = false,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const bottomElement = screenProps.footer ? 'footer' : 'homeIndicator';
  const contentStyle = useContentStyle(hasTabBar ? 'tabBar' : bottomElement);
  return (
    <Screen {...screenProps}>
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
});
