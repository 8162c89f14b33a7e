import { z } from 'zod';
import { definePublicRoute } from '../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can query PostgreSQL',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    handle: async ({ database }) => {
      await database.authenticate();
      return { status: 'ok' as const };
    },
  }),
];
