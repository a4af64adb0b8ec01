import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {layout} from '../theme/layout';

interface RowProps extends ViewProps {
  gap?: number;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({
  gap = layout.gap,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return <View style={[styles.row, {columnGap: gap}, style]} {...viewProps} />;
}

/** Takes the remaining space of a row or column. */
export function Fill({style, ...viewProps}: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
