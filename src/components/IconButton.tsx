import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {layout} from '../theme/layout';
import {useCardSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  isRaised?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isRaised = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const surface = useCardSurface();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[isRaised && surface, styles.button]}>
      <Icon name={icon} size={24} color={isDisabled ? 'divider' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
