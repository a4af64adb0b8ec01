import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../components/AppText';
import {BackgroundFade} from '../components/Gradient';
import {Icon, type IconName} from '../components/Icon';
import {useBottomMargin} from '../components/screenLayout';
import {Touchable} from '../components/Touchable';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';

const TAB_ICONS: Record<string, IconName> = {
  Run: 'run-fast',
  Shadows: 'ghost',
  History: 'history',
  Settings: 'cog',
};

export function FloatingTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const {colors} = useTheme();
  const bottom = useBottomMargin();
  const windowHeight = useWindowDimensions().height;
  const barBottomY = windowHeight - bottom;

  return (
    <>
      <BackgroundFade
        transparentY={barBottomY - layout.tabBarHeight}
        opaqueY={barBottomY - 8}
        endY={windowHeight}
      />
      <View
        accessibilityRole="tabbar"
        style={[
          styles.bar,
          {
            bottom,
            backgroundColor: colors.tabBar,
            boxShadow: `0 2px 20px 2px ${colors.dropShadow}`,
          },
        ]}>
        {/* The items are buttons, because iOS has no trait for role "tab". */}
        {state.routes.map(({key, name}, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={key}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={styles.tab}>
              <View
                style={[
                  styles.icon,
                  isSelected && {backgroundColor: colors.tabHighlight},
                ]}>
                <Icon
                  name={TAB_ICONS[name]}
                  size={24}
                  color={isSelected ? 'hero' : 'text'}
                />
              </View>
              <AppText variant="small">{name}</AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 16,
    right: 16,
    height: layout.tabBarHeight,
    borderRadius: 24,
    flexDirection: 'row',
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  icon: {
    width: 52,
    height: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
