import type { GeoLocation } from '../../domain/model';
import type { CancelTimer, Clock } from '../../ports/Clock';
import type { LocationProvider } from '../../ports/LocationProvider';

const LOCATION_TIMEOUT_MS = 15_000;

/** Resolves to null on denial, failure or timeout. The timeout starts after the permission prompt. */
export async function fetchLocation(locationProvider: LocationProvider, clock: Clock): Promise<GeoLocation | null> {
  let cancelTimeout: CancelTimer | undefined;
  try {
    if (!(await locationProvider.requestPermission())) return null;
    const timeout = new Promise<null>((resolve) => {
      cancelTimeout = clock.setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    return await Promise.race([locationProvider.getCurrentLocation(), timeout]);
  } catch {
    return null;
  } finally {
    cancelTimeout?.();
  }
}
