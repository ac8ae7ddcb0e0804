// `npm run dev`: starts the stack, seeds the demo shop and serves both clients.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@showcart/domain';
import { jobs } from '../functions/endpoints.js';
import { seedDemoShop } from './shop/seedDemoShop.js';
import { TEST_LOGINS, TEST_PIN } from './shop/testLogins.js';
import { createDevContext } from './stack/devContext.js';
import { configureEnvironment, getAddresses, LOOPBACK_HOST } from './stack/environment.js';
import { assertPrerequisites, StartupError } from './stack/prerequisites.js';
import { runWithShutdown, startServerProcess } from './stack/processes.js';
import { startBackend } from './stack/startBackend.js';

const DEFAULT_DEV_PORT = 7400;

function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface)
    throw new StartupError('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

function startClientServers(isLan) {
  const { host, ports } = getAddresses();
  process.env.BROWSER = 'none';
  return Promise.all([
    startServerProcess({
      name: 'app',
      command: 'expo',
      args: ['start', 'dev', '--web', '--port', `${ports.app}`, isLan ? '--lan' : '--localhost'],
      readyText: 'Waiting on',
    }),
    startServerProcess({
      name: 'backoffice',
      command: 'vite',
      args: ['dev/backoffice', '--host', host, '--port', `${ports.backoffice}`, '--strictPort'],
      readyText: 'ready in',
    }),
  ]);
}

// The Functions emulator never fires scheduled functions.
function runJobsEveryMinute(context) {
  setInterval(async () => {
    for (const [name, job] of Object.entries(jobs)) {
      await job.run(context).catch((error) => console.error(`Job ${name} failed:`, error));
    }
  }, MINUTE_MS);
}

function printSummary(isLan) {
  const { host, ports, urls } = getAddresses();
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  const lines = [
    '\nShowcart is running. Ctrl-C stops it.\n',
    `  App            ${urls.app}`,
    ...(isLan ? [`  On a phone     exp://${host}:${ports.app}`] : []),
    `  Back office    ${urls.backoffice}`,
    `  Sign-in codes  ${urls.standIns}/outbox`,
    `\nTest logins (PIN ${TEST_PIN}). Any other address signs up.\n`,
    ...logins,
  ];
  console.log(lines.join('\n'));
}

runWithShutdown(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = isLan ? findLanHost() : LOOPBACK_HOST;
  configureEnvironment({ defaultPort: DEFAULT_DEV_PORT, host });
  await assertPrerequisites();

  console.log('Starting the emulators and the two clients...');
  await Promise.all([startBackend(), startClientServers(isLan)]);
  console.log('Seeding the demo shop...');
  const context = createDevContext();
  await seedDemoShop(context);
  runJobsEveryMinute(context);
  printSummary(isLan);
});
