// A server context on the emulators, for seeding, jobs and browser tests.
import { getApps, initializeApp } from 'firebase-admin/app';
import { createContext } from '../../functions/core/context.js';
import { PROJECT_ID } from '../addresses.js';
import { createDevClients } from './devClients.js';

export function createDevContext() {
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return createContext({ app, clients: createDevClients(), logger: console });
}
