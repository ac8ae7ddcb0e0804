// Assembles the `adapters` property of App from the Firebase services and the device's adapters.
import { createAuthService } from '@/services/auth';
import { createBackend } from '@/services/backend';
import { createMediaStore } from './mediaStore';

export function createAdapters({ config, firebase, deviceAdapters }) {
  const backend = createBackend(firebase);
  return {
    config,
    backend,
    authService: createAuthService(firebase),
    mediaStore: createMediaStore({ backend, uploadFile: deviceAdapters.uploadFile }),
    ...deviceAdapters,
  };
}
