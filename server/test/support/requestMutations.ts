import fc from 'fast-check';
import type { Route } from '../../src/http/route.js';
import { createJsonTextArbitrary } from './malformedValues.js';
import { listDocumentedFields, type Field } from './openApiFields.js';
import { buildPath, type SampleRequest } from './sampleRequests.js';

/** Keeps the URL below Node's header size limit, so that the request reaches Express. */
const MAX_PARAMETER_LENGTH = 1000;
const PLACEHOLDER = 'malformed-value-placeholder';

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
