// The dependencies of every handler. Tests pass their own clock and clients.
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export function createContext({ app, clients, logger, getNow = Date.now }) {
  return { db: getFirestore(app), auth: getAuth(app), logger, getNow, ...clients };
}
