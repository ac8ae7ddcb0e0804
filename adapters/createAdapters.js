// Assembles the `adapters` property of App from the Firebase services and the device's adapters.
import { createAuthService } from '@/services/auth';
import { createBackend } from '@/services/backend';
import { createMediaStore } from './mediaStore';

/** `identityProvider` is null where the shop offers no provider sign-in. */
export function createAdapters({ config, firebase, deviceAdapters, identityProvider }) {
  const backend = createBackend(firebase);
  return {
    config,
    backend,
    identityProvider,
    authService: createAuthService({ ...firebase, backend }),
    mediaStore: createMediaStore({ backend, uploadFile: deviceAdapters.uploadFile }),
    ...deviceAdapters,
  };
}
