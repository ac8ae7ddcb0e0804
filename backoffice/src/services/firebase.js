// The Firebase connection, and the services that pages reach through hooks.
import { FUNCTIONS_REGION, MINUTE_MS } from '@showcart/domain';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createBackend, createQueryCache } from '../appModules.js';

const ACTION_TIMEOUT_MS = 2 * MINUTE_MS;

export function connectFirebase(config) {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createServices(firebase) {
  const { auth } = firebase;
  const backend = createBackend(firebase);
  return {
    backend,
    ...createQueryCache(backend),
    runOperatorAction: (action, input) =>
      backend.callFunction(
        'runOperatorAction',
        { action, input },
        { timeoutMs: ACTION_TIMEOUT_MS },
      ),
    authService: {
      watchUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
      signInWithToken: (customToken) => signInWithCustomToken(auth, customToken),
      signOut: () => signOut(auth),
    },
  };
}
