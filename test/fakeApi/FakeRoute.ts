import type { FakeAccount } from './FakeAccount';

export interface FakeRequest<Body> {
  /** The values of the path's `{name}` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  /** Undefined on a public route, like `token`. */
  account: FakeAccount;
  token: string;
}

export interface FakeRoute {
  /** Method and path as in openapi.json: `PUT /profiles/{id}`. */
  endpoint: string;
  isPublic?: boolean;
  /** Returns the body of a 200 response, or nothing for 204. Throws `FakeHttpError`. */
  handle(request: FakeRequest<unknown>): unknown;
}

export function findRoute(routes: FakeRoute[], endpoint: string) {
  for (const route of routes) {
    const pattern = route.endpoint.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(endpoint);
    if (match) return { route, params: { ...match.groups } };
  }
  return null;
}
