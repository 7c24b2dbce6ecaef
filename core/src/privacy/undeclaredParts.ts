import { INVENTORY } from './inventory';

const patternOf = (route: string): RegExp => new RegExp(`^${route.replaceAll('.', '\\.').replace(/:\w+/g, '[^/]+')}$`);

const ROUTES = INVENTORY.flatMap(({ routes = [], fields }) =>
  routes.map((route) => ({ pattern: patternOf(route), fields })),
);

/** What the inventory does not cover of a request: its route, or some of its query parameters. */
export function undeclaredParts(method: string, pathAndQuery: string): string[] {
  const [path, query] = pathAndQuery.split('?');
  const matches = ROUTES.filter(({ pattern }) => pattern.test(`${method} ${path}`));
  if (matches.length === 0) return [`${method} ${path}`];
  const parameters = query ? query.split('&').map((pair) => pair.split('=')[0]) : [];
  return parameters.filter((name) => !matches.some(({ fields }) => fields.includes(name)));
}
