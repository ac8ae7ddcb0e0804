import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { findOrCreateAccount } from '../../functions/auth/accounts.js';
import { callables } from '../../functions/endpoints.js';
import { operatorActions } from '../../functions/operator/actions.js';
import { createOperatorServer } from '../support/operatorServer.js';
import { createTestServer } from '../support/testServer.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../functions/commands/operatorRole.js', import.meta.url),
);

// Both lists come from the server's own tables, so a new callable or action is covered.
const OPERATOR_REQUESTS = [
  ...Object.keys(callables)
    .filter((name) => callables[name].access === 'operator')
    .map((name) => [name, {}]),
  ...Object.keys(operatorActions).map((action) => ['runOperatorAction', { action, input: {} }]),
];

async function assertEveryRequestRefused(server, user, code) {
  assert.ok(OPERATOR_REQUESTS.length > 1);
  for (const [name, data] of OPERATOR_REQUESTS) {
    await assert.rejects(server.callAs(user, name, data), { code }, data.action ?? name);
  }
}

function runRoleCommand({ projectId }, ...args) {
  return promisify(execFile)(process.execPath, [COMMAND_PATH, ...args, '--project', projectId]);
}

test('every operator callable and action refuses a guest', async (testContext) => {
  await assertEveryRequestRefused(createTestServer(testContext), null, 'UNAUTHENTICATED');
});

test('every operator callable and action refuses a shopper', async (testContext) => {
  const server = createTestServer(testContext);

  await assertEveryRequestRefused(server, await createShopper(server), 'FORBIDDEN');
});

test('every action refuses input that is not an object', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);

  for (const action of Object.keys(operatorActions)) {
    await assert.rejects(runAction(action, 'text'), { code: 'INVALID_INPUT' }, action);
  }
});

test('an unknown action is refused', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);

  await assert.rejects(runAction('constructor', {}), { code: 'INVALID_INPUT' });
});

test('a role granted before the first sign-in applies to that account', async (testContext) => {
  const server = createTestServer(testContext);

  await runRoleCommand(server, 'grant', 'Sora@Example.com');

  const user = await findOrCreateAccount(server, 'sora@example.com');
  const result = await server.callAs(user, 'runOperatorAction', { action: 'getSlotSales' });
  assert.deepEqual(result, { salesBySlotId: {} });
});

test('a revoked operator is refused on the next call', async (testContext) => {
  const { server, operator, runAction } = await createOperatorServer(testContext);

  await runRoleCommand(server, 'revoke', operator.email);

  await assert.rejects(runAction('getSlotSales', {}), { code: 'FORBIDDEN' });
});

test('revoking a mistyped address fails', async (testContext) => {
  await assert.rejects(
    runRoleCommand(createTestServer(testContext), 'revoke', 'typo@example.com'),
    {
      code: 1,
      stderr: /typo@example\.com is not an operator/,
    },
  );
});
