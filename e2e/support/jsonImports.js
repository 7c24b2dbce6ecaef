/** A module hook. core/ imports JSON as Metro and the bundlers do, without the attribute that Node asks for. */
export const load = (url, context, next) =>
  next(url, url.endsWith('.json') ? { ...context, importAttributes: { type: 'json' } } : context);
