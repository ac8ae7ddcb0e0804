// Checks that report a missing program or a busy port in one line, before anything starts.
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { getAddresses } from './environment.js';

const REQUIRED_PROGRAMS = {
  java: 'Java was not found on PATH. Install Java 17 or newer.',
  firebase: 'The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools@14',
};

export class StartupError extends Error {}

async function assertPortIsFree(host, port, serviceName) {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new StartupError(
      `Port ${port} (${serviceName}) is in use. Free it, or set SHOWCART_PORT to another base port.`,
    );
  }
  await once(server.close(), 'close');
}

export async function assertPrerequisites() {
  for (const [program, message] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!(await which(program, { nothrow: true }))) throw new StartupError(message);
  }
  const { host, ports } = getAddresses();
  for (const [serviceName, port] of Object.entries(ports)) {
    await assertPortIsFree(host, port, serviceName);
  }
}
