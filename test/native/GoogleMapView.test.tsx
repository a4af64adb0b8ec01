import {act, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import MapView, {Marker, Polyline} from 'react-native-maps';
import {getRegion} from '../../src/services/native/map/getRegion';
import {GoogleMapView} from '../../src/services/native/map/GoogleMapView';
import {useTheme} from '../../src/theme/useTheme';
import {darkColors, lightColors} from '../../src/theme/colors';
import {setAppState} from './setAppState';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('../../src/theme/useTheme');
jest.mock('../../src/services/native/specs/NativeAppEnvironment', () => ({
  NativeAppEnvironment: {initializeGoogleMaps: async () => {}},
}));

const route = [
  [
    {lat: 52.5, lon: 13.4},
    {lat: 52.51, lon: 13.4},
  ],
  [
    {lat: 52.52, lon: 13.41},
    {lat: 52.52, lon: 13.44},
  ],
];

async function renderInitialized(element: ReactElement) {
  render(element);
  await act(async () => {});
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  jest.mocked(useTheme).mockReturnValue({isDark: false, colors: lightColors});
});

test('mounts the map only after the SDK is initialised', async () => {
  render(<GoogleMapView route={route} markers={[]} />);
  expect(screen.toJSON()).toBeNull();
  await act(async () => {});
  expect(screen.toJSON()).not.toBeNull();
});

test('uses the Google provider without gestures', async () => {
  await renderInitialized(<GoogleMapView route={route} markers={[]} />);
  expect(getMapProps()).toMatchObject({
    provider: 'google',
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test('draws one polyline per segment, which leaves a gap at a pause', async () => {
  await renderInitialized(<GoogleMapView route={route} markers={[]} />);
  expect(
    screen.UNSAFE_getAllByType(Polyline).map(({props}) => props.coordinates),
  ).toEqual([
    [
      {latitude: 52.5, longitude: 13.4},
      {latitude: 52.51, longitude: 13.4},
    ],
    [
      {latitude: 52.52, longitude: 13.41},
      {latitude: 52.52, longitude: 13.44},
    ],
  ]);
});

test('centres a marker on its position', async () => {
  await renderInitialized(
    <GoogleMapView
      route={route}
      markers={[{kind: 'shadow', position: {lat: 52.51, lon: 13.4}}]}
    />,
  );
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: {latitude: 52.51, longitude: 13.4},
    anchor: {x: 0.5, y: 0.5},
  });
});

test.each([
  ['light', {isDark: false, colors: lightColors}, lightColors.tint],
  ['dark', {isDark: true, colors: darkColors}, darkColors.card],
])(
  'colours the land for the %s appearance',
  async (_appearance, theme, color) => {
    jest.mocked(useTheme).mockReturnValue(theme);
    await renderInitialized(<GoogleMapView route={route} markers={[]} />);
    expect(getMapProps().customMapStyle).toContainEqual({
      elementType: 'geometry',
      stylers: [{color}],
    });
  },
);

test('mounts no map without a position', async () => {
  await renderInitialized(<GoogleMapView route={[]} markers={[]} />);
  expect(screen.toJSON()).toBeNull();
});

test('mounts the map only while the app is in the foreground', async () => {
  await renderInitialized(<GoogleMapView route={route} markers={[]} />);
  act(() => setAppState('background'));
  expect(screen.toJSON()).toBeNull();
  act(() => setAppState('active'));
  expect(screen.toJSON()).not.toBeNull();
});

describe('getRegion', () => {
  test('centres the route with a margin', () => {
    expect(getRegion(route.flat())).toEqual({
      latitude: expect.closeTo(52.51, 6),
      longitude: expect.closeTo(13.42, 6),
      latitudeDelta: expect.closeTo(0.028, 6),
      longitudeDelta: expect.closeTo(0.056, 6),
    });
  });

  test('has a minimum span for a single position', () => {
    expect(getRegion([{lat: 52.5, lon: 13.4}])).toMatchObject({
      latitudeDelta: 0.002,
      longitudeDelta: 0.002,
    });
  });

  test('takes the short span across the antimeridian', () => {
    expect(
      getRegion([
        {lat: -16.8, lon: 179.99},
        {lat: -16.8, lon: -179.97},
      ]),
    ).toMatchObject({
      longitude: expect.closeTo(-179.99, 6),
      longitudeDelta: expect.closeTo(0.056, 6),
    });
  });
});
