import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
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
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
