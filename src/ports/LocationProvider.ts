import type { GeoLocation } from '../domain/model';

export interface LocationProvider {
  /** Resolves when the user has answered the system prompt, if there is one. */
  requestPermission(): Promise<boolean>;
  /** One fix. It may reject or never settle: the caller applies the timeout. */
  getCurrentLocation(): Promise<GeoLocation>;
}
