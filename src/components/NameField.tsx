import type {ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {limitNameEdit} from '../domain/nameEdit';
import {getNameLength, MAX_NAME_LENGTH} from '../domain/names';
import {layout} from '../theme/layout';
import {fonts} from '../theme/typography';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {useCardSurface} from './Card';
import {FieldError} from './FieldError';
import {GroupLabel} from './Headers';
import {Row} from './Row';

export const EMPTY_SHADOW_NAME_ERROR = 'Give your Shadow a name.';

interface NameFieldProps {
  value: string;
  onChange(value: string): void;
  placeholder: string;
  error?: string;
  autoFocus?: boolean;
  onSubmit?(): void;
}

export function NameField({
  value,
  onChange,
  placeholder,
  error,
  autoFocus,
  onSubmit,
}: NameFieldProps): ReactNode {
  const {colors} = useTheme();
  const surface = useCardSurface();
  const borderColor = error ? colors.loss : colors.card;
  return (
    <>
      <GroupLabel>Name</GroupLabel>
      <Row style={[surface, styles.field, {borderColor}]}>
        {/* `maxLength` counts UTF-16 code units, so it would split an emoji. */}
        <TextInput
          aria-label="Name"
          value={value}
          onChangeText={text => onChange(limitNameEdit(value, text))}
          onSubmitEditing={onSubmit}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          autoFocus={autoFocus}
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="done"
          maxFontSizeMultiplier={1.5}
          style={[styles.input, {color: colors.text}]}
        />
        <AppText variant="caption" color="secondaryText">
          {`${getNameLength(value)}/${MAX_NAME_LENGTH}`}
        </AppText>
      </Row>
      {error && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: layout.cardPadding - 2, borderWidth: 2},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontFamily: fonts.semiBold,
    fontSize: 18,
  },
});
