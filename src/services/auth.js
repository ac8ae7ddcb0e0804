// The signed-in session, over Firebase Authentication.
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

export function createAuthService({ auth }) {
  return {
    watchUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
    signInWithToken: (customToken) => signInWithCustomToken(auth, customToken),
    signOut: () => signOut(auth),
  };
}
