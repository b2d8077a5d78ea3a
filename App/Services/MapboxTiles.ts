export const MAPBOX_TILE_SIZE = 256;

/** Uses the classic styles, since Mapbox Standard has no raster tiles. */
export function createTileUrlTemplate(accessToken: string, isDark: boolean): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${isDark ? 'dark-v11' : 'streets-v12'}`;
  return `${styleUrl}/tiles/${MAPBOX_TILE_SIZE}/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(accessToken)}`;
}
