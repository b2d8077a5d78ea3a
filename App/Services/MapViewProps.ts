import type {Coordinates} from '../../core/geo/cell';
import type {Camera, Viewport} from '../../core/geo/viewport';

/** `levelDb` is a whole number. */
export type MarkerAppearance =
  {kind: 'cell' | 'cluster'; levelDb: number; isStale: boolean} | {kind: 'pin'; areaName: string} | {kind: 'user'};

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  appearance: MarkerAppearance;
  zIndex: number;
}

export interface MapShape {
  id: string;
  vertices: Coordinates[];
  fillColour: string;
  strokeColour?: string;
}

/** The source of the streets, which decides the attribution. With `none`, the view draws nothing at all. */
export type Basemap = 'mapbox' | 'openStreetMap' | 'none';

export interface MapViewProps {
  accessibilityLabel: string;
  /** The view moves when this differs from the camera that it last reported. */
  viewport: Viewport;
  markers: MapMarker[];
  shapes: MapShape[];
  onLoad(basemap: Basemap): void;
  /** Called when a movement ends. */
  onCameraChange(camera: Camera): void;
  onMarkerPress(marker: MapMarker): void;
  onMapPress(position: Coordinates): void;
}
