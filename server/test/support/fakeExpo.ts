import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { ExpoPushMessage } from 'expo-server-sdk';
import express from 'express';

function createState() {
  return {
    /** The messages that received an `ok` ticket. */
    messages: [] as ExpoPushMessage[],
    requests: [] as { path: string; authorization?: string }[],
    /** Each request consumes one status. */
    errorStatuses: [] as number[],
    /** Each message consumes one code. */
    ticketErrorCodes: [] as string[],
    /** Each receipt consumes one code. */
    receiptErrorCodes: [] as string[],
    hasReceipts: true,
    beforeResponse: () => Promise.resolve(),
  };
}

function buildError(code: string, message: string) {
  return { status: 'error', message, details: { error: code } };
}

/** The state of a loopback fake of Expo's push endpoints. */
export const fakeExpo = createState();

export function resetFakeExpo() {
  Object.assign(fakeExpo, createState());
}

/** Resolves when the next request arrives, with the function that lets it continue. */
export function pauseNextExpoRequest() {
  return new Promise<() => void>((resolve) => {
    fakeExpo.beforeResponse = () => {
      fakeExpo.beforeResponse = () => Promise.resolve();
      return new Promise<void>((resume) => resolve(resume));
    };
  });
}

/** Returns the base URL. */
export async function startFakeExpo() {
  const app = express().use(express.json());
  app.use(async ({ path, headers }, response, next) => {
    fakeExpo.requests.push({ path, authorization: headers.authorization });
    await fakeExpo.beforeResponse();
    const status = fakeExpo.errorStatuses.shift();
    if (status)
      response.status(status).json({ errors: [{ message: 'ExponentPushToken[quoted]' }] });
    else next();
  });
  app.post('/--/api/v2/push/send', (request, response) => {
    const tickets = (request.body as ExpoPushMessage[]).map((message) => {
      const errorCode = fakeExpo.ticketErrorCodes.shift();
      if (errorCode) return buildError(errorCode, `Cannot send to ${String(message.to)}`);
      fakeExpo.messages.push(message);
      return { status: 'ok', id: randomUUID() };
    });
    response.json({ data: tickets });
  });
  app.post('/--/api/v2/push/getReceipts', (request, response) => {
    const ids: string[] = fakeExpo.hasReceipts ? request.body.ids : [];
    const entries = ids.map((id) => {
      const errorCode = fakeExpo.receiptErrorCodes.shift();
      return [id, errorCode ? buildError(errorCode, 'Delivery failed') : { status: 'ok' }];
    });
    response.json({ data: Object.fromEntries(entries) });
  });

  const server = app.listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
