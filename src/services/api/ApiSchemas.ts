import type { components } from './schema.generated';

/** The server's request and response types by component name: `ApiSchemas['Profile']`. */
export type ApiSchemas = components['schemas'];
