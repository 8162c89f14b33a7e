import { defineRoute } from '../http/route.js';
import { accountSchema } from '../schemas/account.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { getAccount } from '../services/accounts.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the signed-in account',
    response: accountSchema,
    handle: ({ accountId }) => getAccount(accountId),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with all its data and sessions',
    handle: (context) => deleteAccount(context),
  }),
];
