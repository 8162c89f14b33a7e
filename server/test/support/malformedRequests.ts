import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import type { Route } from '../../src/http/route.js';
import { createJsonTextArbitrary } from './malformedValues.js';
import { listDocumentedFields, type Field } from './openApiFields.js';
import { buildPath, type SampleRequest } from './sampleRequests.js';

/** Keeps the URL below Node's header size limit, so that the request reaches Express. */
const MAX_PARAMETER_LENGTH = 1000;
const PLACEHOLDER = 'malformed-value-placeholder';
const OVERSIZED_BODY = JSON.stringify({ padding: 'A'.repeat(5 * 1024 * 1024) });
const GZIP_HEADERS = { 'content-encoding': 'gzip' };

interface Corruption {
  pathSuffix?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Faults of a request as a whole, which apply to every route. */
export const CORRUPTIONS: Record<string, Corruption> = {
  'an oversized body': { body: OVERSIZED_BODY },
  'a body that is oversized once inflated': {
    headers: GZIP_HEADERS,
    body: gzipSync(OVERSIZED_BODY),
  },
  'invalid gzip data': { headers: GZIP_HEADERS, body: '{}' },
  'invalid Brotli data': { headers: { 'content-encoding': 'br' }, body: '{"a":1}' },
  'truncated JSON': { body: '{"id":' },
  'invalid UTF-8': { body: Buffer.from([0x7b, 0xff, 0xfe, 0x00]) },
  'an invalid Content-Type': { headers: { 'content-type': 'application/json; charset=;;"' } },
  'an unknown Content-Encoding': { headers: { 'content-encoding': 'unknown' } },
  'an invalid token': { headers: { authorization: "Bearer '$1\\\u00ff" } },
  'invalid percent-encoding': { pathSuffix: '%E0%A4' },
  'repeated and nested query parameters': { pathSuffix: '?a&cursor=1&cursor=2&__proto__[a]=1' },
};

interface Mutation {
  path: Field['path'];
  jsonText: string | undefined;
}

/** Generates a replacement for one of the fields that openapi.json declares for `route`. */
export function createMutationArbitrary(route: Route): fc.Arbitrary<Mutation> {
  return fc.oneof(
    ...listDocumentedFields(route).map(({ path, schema }) =>
      createJsonTextArbitrary(schema).map((jsonText) => ({ path, jsonText })),
    ),
  );
}

function replaceField(sample: SampleRequest, path: Field['path'], value: string | undefined) {
  const copy = structuredClone(sample);
  let parent: Record<string, unknown> = copy;
  for (const key of path.slice(0, -1)) parent = parent[key] as Record<string, unknown>;
  parent[String(path.at(-1))] = value;
  return copy;
}

export function serializeRequest(route: Route, { params, query = {}, body }: SampleRequest) {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (typeof value === 'string') searchParams.set(name, value);
  }
  const search = searchParams.size > 0 ? `?${searchParams.toString()}` : '';
  return { path: buildPath(route, params) + search, body: body && JSON.stringify(body) };
}

export function applyMutation(route: Route, sample: SampleRequest, { path, jsonText }: Mutation) {
  if (jsonText === undefined) return serializeRequest(route, replaceField(sample, path, undefined));
  if (path[0] !== 'body') {
    const text: string = jsonText.startsWith('"') ? JSON.parse(jsonText) : jsonText;
    const value = text.slice(0, MAX_PARAMETER_LENGTH).toWellFormed();
    return serializeRequest(route, replaceField(sample, path, value));
  }
  const request = serializeRequest(route, replaceField(sample, path, PLACEHOLDER));
  return { ...request, body: request.body?.replace(`"${PLACEHOLDER}"`, () => jsonText) };
}
