import type { LatLon } from '@wildfire-map/core/geo';
import * as Location from 'expo-location';

/** denied: the system will still ask again. blocked: only its settings can change it. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

const POSITION_TIMEOUT_MS = 15_000;

function toPermission({ granted, status, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Never shows the system's prompt. */
export const locationPermission = (): Promise<LocationPermission> =>
  Location.getForegroundPermissionsAsync().then(toPermission, () => 'undetermined');

export const askLocationPermission = (): Promise<LocationPermission> =>
  Location.requestForegroundPermissionsAsync().then(toPermission, () => 'denied');

/** Null when the phone cannot tell. The position is for the screen alone: never store or send it. */
export function currentPosition(): Promise<LatLon | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}
