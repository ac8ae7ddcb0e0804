import { object, string } from 'yup';
import { requestSignInCodeSchema, verifySignInCodeSchema } from '../domain/index.js';
import { completeProviderSignIn, createBiometricToken, verifySignInCode } from './signIn.js';
import { sendSignInCode } from './signInCodes.js';

// These callers have no session yet, so the ID token comes in the body.
const idTokenSchema = object({ idToken: string().max(8192).required() });

export const callables = {
  requestSignInCode: { access: 'public', schema: requestSignInCodeSchema, handle: sendSignInCode },
  verifySignInCode: { access: 'public', schema: verifySignInCodeSchema, handle: verifySignInCode },
  createBiometricToken: { access: 'public', schema: idTokenSchema, handle: createBiometricToken },
  completeProviderSignIn: {
    access: 'public',
    schema: idTokenSchema,
    handle: completeProviderSignIn,
  },
};
