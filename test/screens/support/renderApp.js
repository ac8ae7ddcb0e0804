// Renders the whole app on an in-memory backend, with the real device adapters and fake timers.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { writeStoredValue } from '@/services/deviceStorage';
import { createDeviceAdapters } from '../../../adapters/deviceAdapters';
import { App } from '../../../App';
import { buildDemoSeller } from '../../../dev/app/demoSeller';
import { NOW, USER_ID } from './documents';
import { createMemoryAuthService } from './memoryAuthService';
import { createMemoryBackend } from './memoryBackend';

const DEFAULT_CALLABLES = {
  getServerStatus: () => ({ now: Date.now(), isSmsEnabled: true, isMediaEnabled: true }),
  requestSignInCode: () => ({}),
  verifySignInCode: () => ({ customToken: USER_ID }),
  reportDiagnostics: () => ({}),
};

/**
 * `route` is `[name, params]`. Resolves to the backend, for changing and inspecting documents,
 * with the `authService` as a property.
 */
export async function renderApp({
  documents = {},
  callables,
  userId = null,
  route,
  adapters,
  isFirstRun = false,
  now = NOW,
} = {}) {
  jest.useFakeTimers({ now });
  if (!isFirstRun) await writeStoredValue('hasSeenPermissionsNotice', true);
  const backend = createMemoryBackend({
    documents,
    callables: { ...DEFAULT_CALLABLES, ...callables },
  });
  const authService = createMemoryAuthService({ backend, userId });

  render(
    <App
      adapters={{
        ...createDeviceAdapters(),
        config: { seller: buildDemoSeller('https://example.com') },
        backend,
        ...adapters,
        authService: { ...authService, ...adapters?.authService },
      }}
    />,
  );
  await screen.findByLabelText('My page', { includeHiddenElements: true });
  if (route) await act(async () => navigationRef.navigate(...route));
  return Object.assign(backend, { authService });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Requests a code and enters `code`. This alone completes a ReSignInForm. */
export async function sendAndEnterCode(code = '204816') {
  fireEvent.press(await screen.findByLabelText('Send code'));
  const codeField = await screen.findByLabelText('Six-digit code');
  await act(async () => fireEvent.changeText(codeField, code));
}

/** Completes the SignInForm that is on screen. */
export async function signInWithCode() {
  fireEvent.changeText(await screen.findByLabelText(/^E-mail/), 'mina@example.com');
  await sendAndEnterCode();
  await waitFor(() => expect(screen.queryAllByLabelText('Six-digit code').length).toBe(0));
}
