import {
  Easing,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

/** Follows `value` over `durationMs`, or at once with Reduce Motion. */
export function useAnimatedNumber(
  value: number,
  durationMs: number,
): DerivedValue<number> {
  return useDerivedValue(() =>
    withTiming(value, {duration: durationMs, easing: Easing.out(Easing.quad)}),
  );
}
