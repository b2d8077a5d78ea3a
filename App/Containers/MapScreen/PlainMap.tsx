import {useMemo, useState} from 'react';
import {Animated, PanResponder, Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {CommonStyles, usePalette} from '../../Theme';
import {MapSizes, useMapTheme} from '../../Theme/MapTheme';
import {useStyles} from './MapScreenStyle';
import {projectToScreen, unprojectFromScreen, type Viewport} from '../../../core/geo/viewport';
import type {MapShape, MapViewProps} from '../../Services/MapViewProps';
import {MarkerIcon} from '../../Components/MarkerIcon';

const MIN_DRAG_DISTANCE = 8;

function createGridPath(viewport: Viewport): string {
  const {gridSpacing} = MapSizes;
  const origin = projectToScreen(viewport, {lat: 0, lon: 0});
  let path = '';
  for (let x = origin.x % gridSpacing; x < viewport.width; x += gridSpacing) path += `M${x} 0V${viewport.height}`;
  for (let y = origin.y % gridSpacing; y < viewport.height; y += gridSpacing) path += `M0 ${y}H${viewport.width}`;
  return path;
}

/** One path per colour keeps the number of native views small. */
function mergeShapes(shapes: MapShape[], viewport: Viewport) {
  const layers = new Map<string, {d: string; fill: string; stroke?: string}>();
  for (const {vertices, fillColour: fill, strokeColour: stroke} of shapes) {
    const points = vertices.map(vertex => projectToScreen(viewport, vertex));
    const d = `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
    layers.set(fill, {d: (layers.get(fill)?.d ?? '') + d, fill, stroke});
  }
  return [...layers.values()];
}

/** Draws the markers and shapes without a map SDK. */
export function PlainMap(props: Omit<MapViewProps, 'onLoad'>) {
  const {viewport, markers, shapes, onCameraChange, onMarkerPress, onMapPress} = props;
  const styles = useStyles();
  const palette = usePalette();
  const theme = useMapTheme();
  const [dragOffset] = useState(() => new Animated.ValueXY());

  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, {dx, dy}) => Math.hypot(dx, dy) > MIN_DRAG_DISTANCE,
        onPanResponderMove: (_event, {dx, dy}) => dragOffset.setValue({x: dx, y: dy}),
        onPanResponderEnd(_event, {dx, dy}) {
          const centre = unprojectFromScreen(viewport, {x: viewport.width / 2 - dx, y: viewport.height / 2 - dy});
          onCameraChange({...centre, zoom: viewport.zoom});
          dragOffset.setValue({x: 0, y: 0});
        },
      }),
    [viewport, dragOffset, onCameraChange],
  );

  return (
    <View testID="plain-map" style={[styles.plainMap, {backgroundColor: theme.background}]} {...panHandlers}>
      <Animated.View style={[CommonStyles.fill, {transform: dragOffset.getTranslateTransform()}]}>
        <View
          role="img"
          aria-label={props.accessibilityLabel}
          style={CommonStyles.fill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({nativeEvent: {locationX: x, locationY: y}}) =>
            onMapPress(unprojectFromScreen(viewport, {x, y}))
          }
        />
        <View aria-hidden style={styles.plainDrawing}>
          <Svg width={viewport.width} height={viewport.height}>
            <Path d={createGridPath(viewport)} stroke={palette.separator} />
            {mergeShapes(shapes, viewport).map(layer => (
              <Path key={layer.fill} strokeWidth={MapSizes.shapeStroke} {...layer} />
            ))}
          </Svg>
        </View>
        {markers.map(marker => {
          const {x: left, y: top} = projectToScreen(viewport, marker);
          return (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={marker.accessibilityLabel}
              style={({pressed}) => [styles.plainMarker, {left, top}, pressed && CommonStyles.pressed]}
              onPress={() => onMarkerPress(marker)}
            >
              <MarkerIcon appearance={marker.appearance} />
            </Pressable>
          );
        })}
      </Animated.View>
    </View>
  );
}
