/** Stands for the backend in the built page's content security policy. */
export const BACKEND_PLACEHOLDER = '%BACKEND_ORIGIN%';

const ORIGIN = /^https?:\/\/(?:[a-z0-9._-]+|\[[0-9a-f:]+\])(?::\d+)?(?=\/|$)/i;

/** Null unless the address is a plain web origin, so that nothing else can get into the page's policy. */
export const originOf = (url: string): string | null => ORIGIN.exec(url)?.[0] ?? null;

/** The page as it is loaded: it may reach this backend and nothing else. */
export const pageHtml = (built: string, backendUrl: string): string =>
  built.replace(BACKEND_PLACEHOLDER, originOf(backendUrl) ?? '');
