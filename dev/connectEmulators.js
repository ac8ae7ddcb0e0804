// Points the Firebase client SDK at the emulators, for the app and the back office.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID } from './addresses.js';

export const DEV_FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo', appId: 'demo' };

export function connectEmulators({ auth, db, functions }, { host, ports, urls }) {
  connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
