// npm run operator -- grant|revoke EMAIL [--project ID]
// Uses Application Default Credentials. The project defaults to GOOGLE_CLOUD_PROJECT.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { string } from 'yup';
import { createContext } from '../core/context.js';
import { normalizeEmail } from '../domain/index.js';
import { grantOperatorRole, revokeOperatorRole } from '../operator/roles.js';

const USAGE = 'Usage: npm run operator -- grant|revoke EMAIL [--project ID]';

const COMMANDS = new Map([
  ['grant', { run: grantOperatorRole, outcome: 'is now an operator' }],
  ['revoke', { run: revokeOperatorRole, outcome: 'is no longer an operator' }],
]);

async function runCommand() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const command = COMMANDS.get(positionals[0]);
  if (!command || positionals.length !== 2) throw new Error(USAGE);
  const email = normalizeEmail(positionals[1]);
  if (!string().email().required().isValidSync(email))
    throw new Error(`"${email}" is not an e-mail address`);
  const projectId = values.project ?? process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('No project: pass --project ID or set GOOGLE_CLOUD_PROJECT');

  await command.run(createContext({ app: initializeApp({ projectId }), logger: console }), email);
  console.log(`${email} ${command.outcome} of ${projectId}.`);
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
