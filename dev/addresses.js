// Addresses of the local stack. Every port derives from the app's, so a client finds the rest from
// the address that served it.

export const PROJECT_ID = 'demo-showcart';

export const PORT_OFFSETS = {
  app: 0,
  backoffice: 1,
  standIns: 2,
  gateway: 3,
  smtp: 4,
  auth: 5,
  firestore: 6,
  firestoreWebSocket: 7,
  functions: 8,
  hub: 9,
  logging: 10,
  eventarc: 11,
  tasks: 12,
};

export function buildAddresses(host, appPort) {
  const ports = {};
  const urls = {};
  for (const [name, offset] of Object.entries(PORT_OFFSETS)) {
    ports[name] = appPort + offset;
    urls[name] = `http://${host}:${ports[name]}`;
  }
  return { host, ports, urls };
}
