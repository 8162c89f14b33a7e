import { defineRoute } from '../http/route.js';
import { changePageSchema, changeQuerySchema } from '../schemas/change.js';
import { listChanges } from '../services/changes.js';

export const changeRoutes = [
  defineRoute({
    method: 'get',
    path: '/changes',
    operationId: 'listChanges',
    summary: 'List the rows and tombstones written after cursor, by revision, 1,000 per page',
    query: changeQuerySchema,
    response: changePageSchema,
    handle: (context, { query }) => listChanges(context, Number(query.cursor ?? 0)),
  }),
];
