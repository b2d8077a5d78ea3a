export interface DeviceInfoService {
  getModel(): string;
  /** ISO 3166-1 alpha-2. */
  getCountryCode(): string;
  getAppVersion(): string;
}
