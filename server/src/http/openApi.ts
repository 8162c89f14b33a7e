import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { ZodObject } from 'zod';
import { ERROR_STATUSES, errorResponseSchema, type ErrorCode } from '../schemas/error.js';
import { getSuccessStatus, type Route } from './route.js';

const JSON_TYPE = 'application/json';

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...(route.errors ?? []), 'internal_error', 'database_unavailable'];
  if (route.params ?? route.query ?? route.body) codes.push('invalid_request');
  if (route.body) codes.push('payload_too_large', 'unsupported_media_type');
  if (route.conflict) codes.push('revision_conflict');
  if (!route.isPublic) codes.push('unauthorized');
  return codes;
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const successStatus = getSuccessStatus(route);
  const responses: RouteConfig['responses'] = {
    [successStatus]: {
      description: STATUS_CODES[successStatus] ?? 'Success',
      content: route.binaryContentType
        ? { [route.binaryContentType]: { schema: { type: 'string', format: 'binary' } } }
        : route.response && { [JSON_TYPE]: { schema: route.response } },
    },
  };
  const codes = listErrorCodes(route);
  for (const status of new Set(codes.map((code) => ERROR_STATUSES[code]))) {
    const schema = status === 412 && route.conflict ? route.conflict : errorResponseSchema;
    responses[status] = {
      description: codes.filter((code) => ERROR_STATUSES[code] === status).join(', '),
      content: { [JSON_TYPE]: { schema } },
    };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  const body = route.documentedBody ?? route.body;
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerAuth: [] }],
    request: {
      params: route.params as ZodObject | undefined,
      query: route.query as ZodObject | undefined,
      body: body && { required: true, content: { [JSON_TYPE]: { schema: body } } },
    },
    responses: describeResponses(route),
  };
}

/** Returns the contents of openapi.json for `routes`. */
export function generateOpenApiJson(routes: Route[]): string {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Kinscale API',
      version: '1.0.0',
      description: 'The description of each error response lists its error codes.',
    },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
