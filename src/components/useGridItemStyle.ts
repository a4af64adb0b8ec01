import {useWindowDimensions, type ViewStyle} from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** For an item of a wrapping row: two columns, or one with large text. */
export function useGridItemStyle(): ViewStyle {
  const {fontScale} = useWindowDimensions();
  return {
    flexGrow: 1,
    flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%',
  };
}
