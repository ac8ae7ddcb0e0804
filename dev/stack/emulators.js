// The Auth, Firestore and Functions emulators.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../addresses.js';
import { getAddresses, ROOT_DIRECTORY } from './environment.js';
import { startServerProcess } from './processes.js';

// The Firebase CLI takes ports only from a configuration file in the project root.
function writeEmulatorConfig() {
  const { host, ports } = getAddresses();
  const config = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket;
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${ports.app}.json`);
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

export function startEmulators() {
  return startServerProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${writeEmulatorConfig()}`,
    ],
    readyText: 'All emulators ready',
  });
}

/** Deletes every document and sign-in record of `projectId`. */
export async function clearEmulators(projectId = PROJECT_ID) {
  const { urls } = getAddresses();
  const projectPath = `emulator/v1/projects/${projectId}`;
  const clearUrls = [
    `${urls.firestore}/${projectPath}/databases/(default)/documents`,
    `${urls.auth}/${projectPath}/accounts`,
  ];
  for (const url of clearUrls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}
