import type {MapStyleElement} from 'react-native-maps';
import type {Theme} from '../../../theme/useTheme';

/** A low-contrast map in the app's colours, on which the route stands out. */
export function createMapStyle({colors, isDark}: Theme): MapStyleElement[] {
  const landColor = isDark ? colors.card : colors.tint;
  const roadColor = isDark ? colors.divider : colors.card;
  const parkColor = isDark ? colors.backgroundEnd : colors.track;
  const waterColor = isDark ? colors.backgroundStart : colors.backgroundEnd;
  const hidden = [{visibility: 'off'}];
  return [
    {elementType: 'geometry', stylers: [{color: landColor}]},
    {elementType: 'labels.icon', stylers: hidden},
    {elementType: 'labels.text.fill', stylers: [{color: colors.secondaryText}]},
    {elementType: 'labels.text.stroke', stylers: [{color: landColor}]},
    {featureType: 'transit', stylers: hidden},
    {featureType: 'poi', elementType: 'labels', stylers: hidden},
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{color: parkColor}],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{color: roadColor}],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: waterColor}],
    },
  ];
}
