import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../theme/colors';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ButtonColors {
  fill?: ColorName;
  text: ColorName;
}

export const BUTTON_COLORS = {
  primary: {fill: 'primary', text: 'onPrimary'},
  /** On the screen background. */
  secondary: {fill: 'secondaryButton', text: 'primary'},
  /** On a card. */
  tinted: {fill: 'tint', text: 'primary'},
  text: {text: 'primary'},
  destructive: {text: 'loss'},
  disabled: {fill: 'disabledButton', text: 'secondaryText'},
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof BUTTON_COLORS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {fill, text}: ButtonColors =
    BUTTON_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles.filled, {backgroundColor: colors[fill]}],
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <AppText
        variant="strong"
        color={text}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
  },
  filled: {
    minHeight: 56,
    borderRadius: 28,
    paddingHorizontal: 20,
    paddingVertical: 8,
  },
  label: {flexShrink: 1},
});
