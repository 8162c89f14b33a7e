import type { z } from 'zod';
import type { AccountContext, AppContext } from '../context.js';
import type { ErrorCode } from '../schemas/error.js';

/** One endpoint. The Express app and the OpenAPI document are both built from it. */
export interface RouteDeclaration<
  Context,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/profiles/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces `body` in the OpenAPI document if the handler completes the validation. */
  documentedBody?: z.ZodType;
  /** Defaults to `32kb`. */
  bodyLimit?: string;
  response?: z.ZodType<Result>;
  /** Defaults to 200, or to 204 without `response`. */
  status?: number;
  /** The media type of a binary response. `response` is then `z.instanceof(Buffer)`. */
  binaryContentType?: string;
  /** Defaults to `no-store`. Applies to successful responses only. */
  cacheControl?: string;
  /** The codes that the handler throws. */
  errors?: ErrorCode[];
  /** The schema of a 412 response. */
  conflict?: z.ZodType;
  handle(
    context: Context,
    request: { params: Params; query: Query; body: Body; ipAddress: string },
  ): Promise<NoInfer<Result>>;
}

export type Route =
  | (RouteDeclaration<AppContext> & { isPublic: true })
  | (RouteDeclaration<AccountContext> & { isPublic: false });

/** Declares a route that requires a session token. */
export function defineRoute<Params, Query, Body, Result = void>(
  declaration: RouteDeclaration<AccountContext, Params, Query, Body, Result>,
): Route {
  return { ...declaration, isPublic: false };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  declaration: RouteDeclaration<AppContext, Params, Query, Body, Result>,
): Route {
  return { ...declaration, isPublic: true };
}

export function getSuccessStatus(route: Pick<Route, 'status' | 'response'>): number {
  return route.status ?? (route.response ? 200 : 204);
}
