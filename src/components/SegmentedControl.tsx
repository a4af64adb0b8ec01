import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for VoiceOver. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** 'chips' are separate shortcuts, and possibly none of them is selected. */
  variant?: 'joined' | 'chips';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'joined',
}: SegmentedControlProps<Value>): ReactNode {
  const {colors} = useTheme();
  const {haptics} = useServices();
  const isJoined = variant === 'joined';
  const unselectedFill = isJoined ? colors.track : colors.tint;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isJoined && {backgroundColor: colors.track}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? colors.primary : unselectedFill;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.target, isJoined && styles.joinedTarget]}>
            <View style={[styles.segment, {backgroundColor}]}>
              <AppText
                variant={isJoined ? 'strong' : 'captionStrong'}
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', borderRadius: layout.controlRadius},
  target: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    padding: 3,
  },
  joinedTarget: {flex: 1},
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: layout.controlRadius - 2,
  },
});
