/** The megabyte of boundaries is a download of its own, which launch does not wait for. */
export const loadCountryAt = async () => (await import('@wildfire-map/core/countries/countryAt')).countryAt;
