import type { z } from 'zod';
import type { ErrorCode } from '../schemas/error.js';

/** The contract of one endpoint. The router and the OpenAPI document both read it. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  documentedBody?: z.ZodType;
  bodyLimit?: string;
  response?: z.ZodType;
  status?: number;
  contentType?: string;
  errors?: ErrorCode[];
  conflict?: z.ZodType;
  isPublic: boolean;
}

export function defineRoute(declaration: Omit<Route, 'isPublic'>): Route {
  return { ...declaration, isPublic: false };
}

export function definePublicRoute(declaration: Omit<Route, 'isPublic'>): Route {
  return { ...declaration, isPublic: true };
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
