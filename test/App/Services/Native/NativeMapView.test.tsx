import {existsSync} from 'node:fs';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import MapView, {Marker, UrlTile} from 'react-native-maps';

import {getMarkerImageName} from '../../../../App/Services/MarkerImages';
import {convertFromRegion, convertToRegion} from '../../../../App/Services/Native/NativeMapCamera';
import {NativeMapView} from '../../../../App/Services/Native/NativeMapView';
import {getViewportBounds} from '../../../../core/geo/viewport';

// Only the native modules are replaced: the library's JavaScript runs.
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const VIEWPORT = {lat: 60, lon: 179, zoom: 5, width: 390, height: 676};
const MARKER = {
  id: '1:1',
  lat: 60,
  lon: 179,
  zIndex: 2,
  accessibilityLabel: '63.4 dB(A), Loud',
  appearance: {kind: 'cell', levelDb: 63, isStale: false},
};
const KEYS = {MAPBOX_ACCESS_TOKEN: 'pk.test', GOOGLE_MAPS_API_KEY: 'key'};

afterEach(() => jest.restoreAllMocks());

async function renderMap(platform, keys = KEYS) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(Config, keys);
  const callbacks = {onLoad: jest.fn(), onCameraChange: jest.fn(), onMarkerPress: jest.fn(), onMapPress: jest.fn()};
  const props = {accessibilityLabel: 'Map', viewport: VIEWPORT, markers: [MARKER], shapes: [], ...callbacks};
  const moveCamera = jest
    .spyOn(MapView.prototype, platform === 'ios' ? 'animateToRegion' : 'animateCamera')
    .mockReturnValue();
  render(<NativeMapView {...props} />);
  await act(async () => screen.queryByLabelText('Map')?.props.onMapReady());
  return {props, moveCamera};
}

test.each([
  ['android', {...KEYS, GOOGLE_MAPS_API_KEY: ''}],
  ['ios', {...KEYS, MAPBOX_ACCESS_TOKEN: undefined}],
])('does not mount the %s map without its keys', async (platform, keys) => {
  const {props} = await renderMap(platform, keys);
  expect(screen.toJSON()).toBeNull();
  expect(props.onLoad.mock.calls).toEqual([['none']]);
});

test('Android draws Mapbox tiles and bundled marker images, which exist for every level', async () => {
  const {props} = await renderMap('android');
  expect(props.onLoad).toHaveBeenCalledWith('mapbox');
  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    urlTemplate: 'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
    tileSize: 256,
  });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    image: {uri: 'map_marker_cell_63'},
    tracksViewChanges: false,
  });

  const appearances = [{kind: 'user'}, {kind: 'pin', areaName: 'A'}, {kind: 'pin', areaName: 'B'}];
  for (let levelDb = 20; levelDb <= 130; levelDb++) {
    for (const kind of ['cell', 'cluster'])
      appearances.push({kind, levelDb, isStale: true}, {kind, levelDb, isStale: false});
  }
  const paths = appearances.map(
    appearance => `android/app/src/main/res/drawable-xxhdpi/${getMarkerImageName(appearance)}.webp`,
  );
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('iOS needs no Google key, and reports a marker tap without the map tap that follows it', async () => {
  const {props} = await renderMap('ios', {...KEYS, GOOGLE_MAPS_API_KEY: ''});
  jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  const pressMap = () =>
    fireEvent.press(screen.getByLabelText('Map'), {nativeEvent: {coordinate: {latitude: 1, longitude: 2}}});
  fireEvent.press(screen.getByText('63'), {stopPropagation() {}});
  pressMap();
  expect(props.onMarkerPress.mock.calls).toEqual([[MARKER]]);
  expect(props.onMapPress).not.toHaveBeenCalled();
  jest.spyOn(Date, 'now').mockReturnValue(1_001_000);
  pressMap();
  expect(props.onMapPress.mock.calls).toEqual([[{lat: 1, lon: 2}]]);
});

test('moves for a new camera, but not for the one that it reported', async () => {
  const {props, moveCamera} = await renderMap('ios');
  moveCamera.mockClear();
  const region = convertToRegion({...VIEWPORT, lat: 50, zoom: 12});
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', {nativeEvent: {region}});
  const [camera] = props.onCameraChange.mock.lastCall;
  expect(camera).toEqual({lat: 50, lon: 179, zoom: expect.closeTo(12, 6)});
  screen.rerender(<NativeMapView {...props} viewport={{...VIEWPORT, ...camera}} />);
  expect(moveCamera).not.toHaveBeenCalled();
  screen.rerender(<NativeMapView {...props} viewport={{...VIEWPORT, ...camera, zoom: 14}} />);
  expect(moveCamera).toHaveBeenCalledTimes(1);
});

test("recovers the camera from Android's region across the antimeridian, and ignores an empty one", () => {
  const {west, south, east, north} = getViewportBounds(VIEWPORT);
  const region = {
    latitude: (south + north) / 2,
    longitude: 179,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  expect(convertFromRegion(region, 390, true)).toEqual({
    lat: expect.closeTo(60, 6),
    lon: 179,
    zoom: expect.closeTo(5, 6),
  });
  expect(convertFromRegion({...region, longitudeDelta: 0}, 390, true)).toBeNull();
});
