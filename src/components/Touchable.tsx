import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const navigation = useContext(NavigationContext);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.2,
    transform: [{scale: 1 - pressProgress.get() * 0.025}],
  }));

  // A screen can still receive a press after it has navigated. The second press
  // of a double tap on Done would otherwise close the screen below it too.
  function handlePress(): void {
    if (navigation === undefined || navigation.isFocused()) {
      onPress?.();
    }
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, {duration: 80}))}
      onPressOut={() => pressProgress.set(withTiming(0, {duration: 160}))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
