// index.js with the real adapters. Firestore and `fetch` never answer, as on a slow network.
import './support/nativeKeychain';
import { readFileSync } from 'node:fs';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('firebase/firestore', () => {
  const builderNames = ['getFirestore', 'doc', 'collection', 'query', 'where', 'orderBy', 'limit'];
  const createPendingPromise = () => new Promise(() => {});
  return {
    ...Object.fromEntries(builderNames.map((name) => [name, jest.fn()])),
    getDocFromServer: createPendingPromise,
    getDocsFromServer: createPendingPromise,
    onSnapshot: () => () => {},
  };
});

const DOCUMENTED_VARIABLES = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);
const REQUIRED_VARIABLES = DOCUMENTED_VARIABLES.filter((name) => !name.includes('OIDC'));

let screen;

/** Runs index.js afresh with only `variableNames` set. React is then fresh too. */
function renderEntry(variableNames) {
  for (const name of DOCUMENTED_VARIABLES)
    process.env[name] = variableNames.includes(name) ? 'demo' : '';
  jest.resetModules();
  jest.useFakeTimers();
  require('./support/notificationsMock').resetNotificationCenter();
  const { registerRootComponent } = require('expo');
  globalThis.fetch = () => new Promise(() => {});
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;
  screen = require('@testing-library/react-native/pure').render(<Root />);
}

function listShownVariables() {
  return screen.getAllByText(/^EXPO_PUBLIC_/).map((text) => text.props.children);
}

afterEach(() => screen.unmount());

test('with no settings it lists every required variable of .env.example', () => {
  renderEntry([]);

  expect(listShownVariables()).toEqual(REQUIRED_VARIABLES);
});

test("with some of a provider's settings it lists the rest", () => {
  renderEntry([...REQUIRED_VARIABLES, 'EXPO_PUBLIC_OIDC_NAME', 'EXPO_PUBLIC_OIDC_ISSUER']);

  expect(listShownVariables()).toEqual([
    'EXPO_PUBLIC_OIDC_PROVIDER_ID',
    'EXPO_PUBLIC_OIDC_CLIENT_ID',
  ]);
});

test('with every setting it opens the app', async () => {
  renderEntry(DOCUMENTED_VARIABLES);

  expect(await screen.findByLabelText('My page')).toBeTruthy();
});
