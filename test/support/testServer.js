// The server's handlers in this process, on a project of their own in the emulators.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createDevClients } from '../../dev/stack/devClients.js';
import { createContext } from '../../functions/core/context.js';
import { listMissingIndexes } from './indexes.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

/**
 * Returns a server context with an empty database and a clock that only the test moves.
 * `clients` replace the dev stack's. `testContext.after` releases it.
 */
export function createTestServer(testContext, { now = Date.now(), clients } = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const logEntries = [];
  const logger = Object.fromEntries(
    LOG_LEVELS.map((level) => [level, (...args) => logEntries.push({ level, args })]),
  );
  let currentTime = now;

  const server = {
    ...createContext({
      app,
      clients: { ...createDevClients(), ...clients },
      logger,
      getNow: () => currentTime,
    }),
    projectId,
    logEntries,
    callAs: (user, callableName, data) => callAs(server, user, callableName, data),
    advanceClock(durationMs) {
      currentTime += durationMs;
    },
  };

  testContext.after(async () => {
    await server.db.terminate();
    await deleteApp(app);
    assert.deepEqual(await listMissingIndexes(projectId), []);
  });
  return server;
}
