// Binds the endpoints to Cloud Functions triggers.
import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { createContext } from './core/context.js';
import { invokeCallable } from './core/invokeCallable.js';
import { ErrorCode, FUNCTIONS_REGION, ShopError } from './domain/index.js';
import { callables, jobs, webhooks } from './endpoints.js';

const HTTPS_ERROR_CODES = {
  [ErrorCode.UNAUTHENTICATED]: 'unauthenticated',
  [ErrorCode.FORBIDDEN]: 'permission-denied',
  [ErrorCode.INVALID_INPUT]: 'invalid-argument',
  [ErrorCode.RATE_LIMITED]: 'resource-exhausted',
};

function toHttpsError({ code, details }) {
  return new HttpsError(HTTPS_ERROR_CODES[code] ?? 'failed-precondition', code, { code, details });
}

// Google's front end appends the peer address. Earlier entries come from the caller.
function getIpAddress(rawRequest) {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? rawRequest.ip ?? 'unknown';
}

/** `loadClients` runs on the first request, because secrets are unavailable at deploy time. */
export function createFunctions({ loadClients, secrets = [] }) {
  const app = initializeApp();
  let context;
  const defaultOptions = { region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 20, secrets };

  function getContext() {
    context ??= createContext({ app, clients: loadClients(), logger });
    return context;
  }

  function bindCallable(callable) {
    return onCall(
      { ...defaultOptions, ...callable.options },
      async ({ auth, data, rawRequest }) => {
        try {
          const request = { auth, data, ipAddress: getIpAddress(rawRequest) };
          return await invokeCallable(getContext(), callable, request);
        } catch (error) {
          throw error instanceof ShopError ? toHttpsError(error) : error;
        }
      },
    );
  }

  function bindWebhook(webhook) {
    return onRequest({ ...defaultOptions, ...webhook.options }, async (request, response) => {
      const { rawBody, headers } = request;
      response.sendStatus(await webhook.handle(getContext(), { rawBody, headers }));
    });
  }

  function bindJob({ schedule, options, run }) {
    const scheduleOptions = { ...defaultOptions, ...options, schedule, timeZone: 'Asia/Seoul' };
    return onSchedule(scheduleOptions, () => run(getContext()));
  }

  return {
    ...mapValues(callables, bindCallable),
    ...mapValues(webhooks, bindWebhook),
    ...mapValues(jobs, bindJob),
  };
}
