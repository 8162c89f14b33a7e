import { definePublicRoute, defineRoute } from '../http/route.js';
import { sessionSchema, signInStartSchema, signInVerifySchema } from '../schemas/auth.js';
import { deleteSession } from '../services/sessions.js';
import { startSignIn, verifySignIn } from '../services/signIn.js';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/start',
    operationId: 'startSignIn',
    summary: 'Email a 6-digit sign-in code, which replaces any earlier code',
    body: signInStartSchema,
    errors: ['rate_limited', 'mail_unavailable'],
    handle: (context, { body, ipAddress }) => startSignIn(context, { ...body, ipAddress }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignIn',
    summary: 'Exchange a sign-in code for a session token; the first sign-in creates the account',
    body: signInVerifySchema,
    response: sessionSchema,
    errors: ['invalid_code', 'rate_limited'],
    handle: (context, { body, ipAddress }) => verifySignIn(context, { ...body, ipAddress }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the session token',
    handle: ({ sessionId }) => deleteSession(sessionId),
  }),
];
