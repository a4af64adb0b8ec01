import type {ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {layout} from '../theme/layout';
import {Banner} from './Banner';

export const SAVE_ERROR_TITLE = 'Couldn’t save';
export const SAVE_ERROR_MESSAGE =
  'Your iPhone may be out of space. Free some up and try again.';

const NO_ANIMATION = {type: 'timing', duration: 0} as const;

const toastConfig: ToastConfig = {
  success: ({text1}) =>
    text1 && (
      <View style={styles.toast}>
        <Banner tone="success" icon="check-circle" title={text1} />
      </View>
    ),
  error: ({text1, text2}) =>
    text1 && (
      <View style={styles.toast}>
        <Banner tone="warning" icon="alert" title={text1} message={text2} />
      </View>
    ),
};

/** Native sheets cover toasts, so a sheet shows its errors inline. */
export function ToastHost(): ReactNode {
  const topOffset = useSafeAreaInsets().top;
  // The library uses React Native's Animated, which ignores Reduce Motion.
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={toastConfig}
      topOffset={topOffset}
      animationConfig={animationConfig}
    />
  );
}

export function showSuccessToast(title: string): void {
  AccessibilityInfo.announceForAccessibility(title);
  Toast.show({type: 'success', text1: title, visibilityTime: 2000});
}

export function showErrorToast(title: string, message?: string): void {
  AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`);
  Toast.show({type: 'error', text1: title, text2: message});
}

export function showSaveError(): void {
  showErrorToast(SAVE_ERROR_TITLE, SAVE_ERROR_MESSAGE);
}

const styles = StyleSheet.create({
  toast: {alignSelf: 'stretch', marginHorizontal: layout.margin},
});
