import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** An icon in a filled circle. */
export function IconBadge({
  icon,
  size = 48,
  color = 'primary',
  fill = 'tint',
  style,
}: IconBadgeProps): ReactNode {
  const {colors} = useTheme();
  const circle = {width: size, height: size, borderRadius: size / 2};
  return (
    <View
      style={[styles.badge, circle, {backgroundColor: colors[fill]}, style]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
