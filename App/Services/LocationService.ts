export interface PositionFix {
  lat: number;
  lon: number;
  accuracyM: number;
}

export interface PositionOptions {
  isHighAccuracy: boolean;
  timeoutMs: number;
  maximumAgeMs: number;
}

export interface LocationService {
  /** May never settle: some providers ignore `timeoutMs`. */
  getPosition(options: PositionOptions): Promise<PositionFix>;
}
