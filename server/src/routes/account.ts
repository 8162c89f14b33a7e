import { defineRoute } from '../http/route.js';
import { accountSchema } from '../schemas/account.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the signed-in account',
    response: accountSchema,
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with all its data and sessions',
  }),
];
