// The Firebase client SDK's three services, and what the session needs beside them.
import { FUNCTIONS_REGION } from '@showcart/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function connectFirebase(firebaseConfig, authPersistence) {
  const app = initializeApp(firebaseConfig);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    authPersistence,
    secureTokenUrl: 'https://securetoken.googleapis.com/v1/token',
  };
}
