import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';
import {
  BackupDrawing,
  FileAlertDrawing,
  ImportDrawing,
  LockedPhoneDrawing,
  LockScreenDrawing,
} from './deviceDrawings';
import {
  LocationDrawing,
  LocationOffDrawing,
  MapDrawing,
  RouteDrawing,
  ShadowDrawing,
} from './outdoorDrawings';

const DRAWINGS = {
  shadow: ShadowDrawing,
  route: RouteDrawing,
  location: LocationDrawing,
  locationOff: LocationOffDrawing,
  lockedPhone: LockedPhoneDrawing,
  lockScreen: LockScreenDrawing,
  map: MapDrawing,
  import: ImportDrawing,
  backup: BackupDrawing,
  fileAlert: FileAlertDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface SpotIllustrationProps {
  name: IllustrationName;
  height: number;
}

export function SpotIllustration({
  name,
  height,
}: SpotIllustrationProps): ReactNode {
  const {colors} = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 240 180">
        <Circle
          cx={120}
          cy={90}
          r={88}
          fill={colors.heroRunner}
          opacity={0.18}
        />
        <Drawing colors={colors} />
      </Svg>
    </View>
  );
}
