// Starts everything behind the two clients: the emulators and the stand-in services.
import { FUNCTIONS_REGION } from '@showcart/domain';
import { PROJECT_ID } from '../addresses.js';
import { startGateway } from '../standIns/gateway/index.js';
import { startStandInServer } from '../standIns/standInServer.js';
import { DEV_GATEWAY_CREDENTIALS } from './devClients.js';
import { startEmulators } from './emulators.js';
import { getAddresses } from './environment.js';

export async function startBackend() {
  const { host, ports, urls } = getAddresses();
  await startEmulators();
  await startGateway({
    host,
    port: ports.gateway,
    webhookUrl: `${urls.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/receiveGatewayWebhook`,
    ...DEV_GATEWAY_CREDENTIALS,
  });
  await startStandInServer({ host, ports });
}
