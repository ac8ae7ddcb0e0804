// Builds the clients of the outside services from the server configuration.
import { createGatewayClient } from './adapters/gatewayClient.js';
import { createMailClient } from './adapters/mailClient.js';
import { createMediaStorageClient } from './adapters/mediaStorageClient.js';
import { createSmsClient } from './adapters/smsClient.js';

export function createClients(config) {
  return {
    gateway: createGatewayClient(config.gateway),
    mail: createMailClient(config.mail),
    sms: config.sms ? createSmsClient(config.sms) : null,
    mediaStorage: config.media ? createMediaStorageClient(config.media) : null,
    keys: config.keys,
  };
}
