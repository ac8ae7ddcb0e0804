// Renders the whole app on an in-memory backend, with the real device adapters and fake timers.
import { act, render, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { writeStoredValue } from '@/services/deviceStorage';
import { createDeviceAdapters } from '../../../adapters/deviceAdapters';
import { App } from '../../../App';
import { NOW } from './documents';
import { createMemoryBackend } from './memoryBackend';

function createFixedAuthService(userId) {
  return {
    watchUserId(onChange) {
      onChange(userId);
      return () => {};
    },
  };
}

/** `route` is `[name, params]`. Resolves to the backend, for changing and inspecting documents. */
export async function renderApp({
  documents = {},
  callables,
  userId = null,
  route,
  adapters,
} = {}) {
  jest.useFakeTimers({ now: NOW });
  await writeStoredValue('hasSeenPermissionsNotice', true);
  const getServerStatus = () => ({ now: Date.now(), isSmsEnabled: true, isMediaEnabled: true });
  const backend = createMemoryBackend({ documents, callables: { getServerStatus, ...callables } });

  render(
    <App
      adapters={{
        ...createDeviceAdapters(),
        config: {},
        backend,
        authService: createFixedAuthService(userId),
        ...adapters,
      }}
    />,
  );
  await screen.findByLabelText('My page', { includeHiddenElements: true });
  if (route) await act(async () => navigationRef.navigate(...route));
  return backend;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
