// The server's real clients, configured for the local stand-ins. These keys protect nothing.
import { createClients } from '../../functions/createClients.js';
import { getAddresses } from './environment.js';

export const DEV_GATEWAY_CREDENTIALS = {
  apiKey: 'dev-gateway-api-key',
  webhookSecret: Buffer.from('dev-gateway-webhook-secret').toString('base64'),
};

const DEV_KEYS = {
  signInCode: 'dev-sign-in-code-key-not-for-production',
  currentPinVersion: '1',
  pin: { 1: 'dev-pin-key-version-1-not-for-production' },
};

export function buildDevServerConfig() {
  const { host, ports, urls } = getAddresses();
  return {
    gateway: { baseUrl: urls.gateway, ...DEV_GATEWAY_CREDENTIALS },
    mail: { smtpUrl: `smtp://${host}:${ports.smtp}`, from: 'Showcart <no-reply@example.com>' },
    sms: { relayUrl: `${urls.standIns}/outbox/sms`, apiKey: 'dev-sms-api-key' },
    media: {
      endpoint: urls.standIns,
      region: 'local',
      bucket: 'media',
      accessKeyId: 'dev-media-access-key',
      secretAccessKey: 'dev-media-secret-key',
      publicBaseUrl: `${urls.standIns}/media`,
    },
    keys: DEV_KEYS,
  };
}

export function createDevClients() {
  return createClients(buildDevServerConfig());
}
