// The stack's settings, carried in environment variables so that child processes share them.
import { fileURLToPath } from 'node:url';
import { buildAddresses } from '../addresses.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const LOOPBACK_HOST = '127.0.0.1';

export function getAddresses() {
  const { SHOWCART_HOST, SHOWCART_PORT } = process.env;
  if (!SHOWCART_HOST) throw new Error('SHOWCART_HOST is unset: run this through an npm script');
  return buildAddresses(SHOWCART_HOST, Number(SHOWCART_PORT));
}

export function configureEnvironment({ defaultPort, host = LOOPBACK_HOST }) {
  process.env.SHOWCART_HOST = host;
  process.env.SHOWCART_PORT ??= String(defaultPort);
  const { ports } = getAddresses();
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    // The emulator starts one process for each concurrent call.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    // Without these, the Firebase and Expo tools contact hosts outside this computer.
    METADATA_SERVER_DETECTION: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NO_UPDATE_NOTIFIER: '1',
    // The notice concerns Node 20, and the functions deploy on Node 22.
    AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
  });
}
