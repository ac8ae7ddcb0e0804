// Runs a command against the test stack: runWithStack.js [--app] [--backoffice] -- COMMAND...
// It reuses a running test stack. Without a command, it keeps one running until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { configureEnvironment, getAddresses } from './stack/environment.js';
import { assertPrerequisites } from './stack/prerequisites.js';
import { runWithShutdown, stopAndExit } from './stack/processes.js';
import { startBackend } from './stack/startBackend.js';
import { serveWebBuild } from './stack/webBuilds.js';

// Not the dev stack's port, because tests clear the database.
const DEFAULT_TEST_PORT = 7500;

async function isBackendRunning() {
  const response = await fetch(`${getAddresses().urls.standIns}/health`).catch(() => null);
  return response?.ok ?? false;
}

runWithShutdown(async () => {
  const { values: requestedBuilds, positionals } = parseArgs({
    options: { app: { type: 'boolean' }, backoffice: { type: 'boolean' } },
    allowPositionals: true,
  });
  configureEnvironment({ defaultPort: DEFAULT_TEST_PORT });

  const isReused = await isBackendRunning();
  if (!isReused) await assertPrerequisites();
  await Promise.all([
    isReused || startBackend(),
    ...Object.keys(requestedBuilds).map(serveWebBuild),
  ]);

  const [command, ...args] = positionals;
  if (!command) {
    console.log(`The test stack is ready on base port ${getAddresses().ports.app}.`);
    return;
  }
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  await stopAndExit(exitCode ?? 1);
});
