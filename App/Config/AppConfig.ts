export interface AppConfig {
  /** Origin of the NoiseDocket server, without a trailing slash. */
  apiBaseUrl: string;
}
