import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';

/** The fill, corners and drop shadow of a card, for use on other elements. */
export function useCardSurface(): ViewStyle {
  const {colors} = useTheme();
  return {
    backgroundColor: colors.card,
    borderRadius: layout.cardRadius,
    boxShadow: `0 0 0 1px ${colors.cardOutline}, 0 4px 14px ${colors.dropShadow}`,
  };
}

export function Card({style, ...viewProps}: ViewProps): ReactNode {
  return <View style={[useCardSurface(), styles.card, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

const styles = StyleSheet.create({
  card: {padding: layout.cardPadding, gap: layout.gap},
  divider: {height: 1},
});
