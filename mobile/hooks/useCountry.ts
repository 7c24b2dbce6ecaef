import { useEffect, useState } from 'react';
import { MOTION_MS } from '@/constants/theme';

type CountryAt = (lat: number, lon: number) => string | null;

/** The country's code, null at sea, and undefined until the boundaries have loaded, which is after the first paint. */
export function useCountry(lat: number, lon: number): string | null | undefined {
  const [countryAt, setCountryAt] = useState<CountryAt>();
  useEffect(() => {
    // Only the web build downloads this. If that fails, the country is left out until the next sheet opens.
    const load = () => import('@wildfire-map/core/countries/countryAt');
    const timer = setTimeout(
      () =>
        load().then(
          (loaded) => setCountryAt(() => loaded.countryAt),
          () => undefined,
        ),
      MOTION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return countryAt?.(lat, lon);
}
