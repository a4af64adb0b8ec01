import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../../theme/useTheme';
import type {MapMarker} from '../../types';

export function MarkerDot({kind}: Pick<MapMarker, 'kind'>): ReactNode {
  const {colors} = useTheme();
  const dotColors = {
    start: {backgroundColor: colors.card, borderColor: colors.runner},
    finish: {backgroundColor: colors.primary, borderColor: colors.card},
    runner: {backgroundColor: colors.runner, borderColor: colors.card},
    shadow: {backgroundColor: colors.shadow, borderColor: colors.card},
  };
  // The map takes its icon from one native view, so Fabric must not flatten it.
  return (
    <View collapsable={false} style={styles.icon}>
      {kind === 'runner' && (
        <View style={[styles.halo, {backgroundColor: colors.runner}]} />
      )}
      <View style={[styles.dot, dotColors[kind]]} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {width: 28, height: 28, alignItems: 'center', justifyContent: 'center'},
  halo: {position: 'absolute', inset: 0, borderRadius: 14, opacity: 0.2},
  dot: {width: 15, height: 15, borderRadius: 7.5, borderWidth: 2},
});
