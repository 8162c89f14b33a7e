import { readFileSync } from 'node:fs';
import type { Route } from '../../src/http/route.js';

export interface JsonSchema {
  $ref?: string;
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  enum?: string[];
  format?: string;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

export interface Field {
  /** For example `['body', 'items', 0, 'id']`. */
  path: (string | number)[];
  schema: JsonSchema;
}

interface Operation {
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: { 'application/json': { schema: JsonSchema } } };
}

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function listNestedFields({ path, schema }: Field): Field[] {
  if (schema.$ref) {
    const componentName = schema.$ref.replace('#/components/schemas/', '');
    return listNestedFields({ path, schema: document.components.schemas[componentName] });
  }
  if (schema.oneOf) {
    return schema.oneOf.flatMap((variant) => listNestedFields({ path, schema: variant }));
  }
  const children = Object.entries(schema.properties ?? {}).map(([name, property]) => ({
    path: [...path, name],
    schema: property,
  }));
  if (schema.items) children.push({ path: [...path, 0], schema: schema.items });
  return [{ path, schema }, ...children.flatMap(listNestedFields)];
}

/** Lists the parameters and body fields, at any depth, that openapi.json declares for `route`. */
export function listDocumentedFields(route: Route) {
  const { parameters = [], requestBody }: Operation = document.paths[route.path][route.method];
  const fields = parameters.map((parameter) => ({
    path: [parameter.in === 'path' ? 'params' : 'query', parameter.name],
    schema: parameter.schema,
  }));
  if (requestBody) fields.push({ path: ['body'], ...requestBody.content['application/json'] });
  return fields.flatMap(listNestedFields);
}
