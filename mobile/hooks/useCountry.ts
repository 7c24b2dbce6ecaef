import { useEffect, useState } from 'react';
import { MOTION_MS } from '@/constants/theme';
import { loadCountryAt } from '@/services/loadCountryAt';

/** The country's code, or null at sea. Undefined until the boundaries have loaded, after the sheet has slid in. */
export function useCountry(lat: number, lon: number): string | null | undefined {
  const [countryAt, setCountryAt] = useState<Awaited<ReturnType<typeof loadCountryAt>>>();
  useEffect(() => {
    // If the web's download fails, the country is left out.
    const load = () =>
      loadCountryAt().then(
        (loaded) => setCountryAt(() => loaded),
        () => undefined,
      );
    const timer = setTimeout(load, MOTION_MS);
    return () => clearTimeout(timer);
  }, []);
  return countryAt?.(lat, lon);
}
