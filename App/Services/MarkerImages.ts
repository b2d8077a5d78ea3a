import type {MarkerAppearance} from './MapViewProps';

/** The name of an Android drawable that scripts/generateMapMarkers.ts writes. */
export function getMarkerImageName(appearance: MarkerAppearance): string {
  if (appearance.kind === 'user') return 'map_marker_user';
  if (appearance.kind === 'pin') return `map_marker_pin_${appearance.areaName.toLowerCase()}`;
  return `map_marker_${appearance.kind}_${appearance.levelDb}${appearance.isStale ? '_stale' : ''}`;
}
