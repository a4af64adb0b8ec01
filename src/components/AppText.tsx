import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../theme/colors';
import {maxFontScales, textStyles, type TextVariant} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      minimumFontScale={0.6}
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // With a fixed line height, iOS can find no size that fits and uses the smallest.
  fitted: {lineHeight: undefined},
});
