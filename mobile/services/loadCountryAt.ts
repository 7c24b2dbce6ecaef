import { countryAt } from '@wildfire-map/core/countries/countryAt';

/** Metro runs a module at its first use, so the megabyte of boundaries costs launch nothing. */
export const loadCountryAt = async (): Promise<typeof countryAt> => countryAt;
