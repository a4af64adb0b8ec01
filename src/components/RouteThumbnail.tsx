import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {decodeThumbnail} from '../domain/route';
import {layout} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';
import {RouteLine} from './RouteLine';

const SIZE = 52;

interface RouteThumbnailProps {
  thumbnail: string | null;
  /** Shown when there is no route. */
  icon?: IconName;
}

export const RouteThumbnail = memo(function MemoizedRouteThumbnail({
  thumbnail,
  icon = 'run',
}: RouteThumbnailProps): ReactNode {
  const {colors} = useTheme();
  const route = thumbnail === null ? [] : decodeThumbnail(thumbnail);
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: colors.tint}]}>
      {route.flat().length > 1 ? (
        <RouteLine
          route={route}
          markers={[]}
          width={SIZE}
          height={SIZE}
          padding={9}
          strokeWidth={2.4}
        />
      ) : (
        <Icon name={icon} size={26} color="runner" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    borderRadius: layout.controlRadius,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
