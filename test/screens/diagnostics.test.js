import { diagnosticBatchSchema, MAX_DIAGNOSTIC_BATCH_SIZE, MINUTE_MS } from '@showcart/domain';
import { screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { recordDiagnosticError } from '@/services/diagnostics';
import { pressButton } from './support/purchase';
import { advanceTime, renderApp } from './support/renderApp';

async function renderWithReporter(options) {
  const reportDiagnostics = jest.fn();
  await renderApp({ callables: { reportDiagnostics }, ...options });
  return reportDiagnostics;
}

// Help throws when the configuration has no seller. React logs the caught error.
function renderCrashingScreen() {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  return renderWithReporter({ route: ['Help'], adapters: { config: {} } });
}

function getLastEvents(reportDiagnostics) {
  return reportDiagnostics.mock.lastCall[0].events;
}

test("a minute's events go in one batch, with exactly the fields that the server takes", async () => {
  const reportDiagnostics = await renderWithReporter({ route: ['Settings'] });
  recordDiagnosticError('TIMEOUT');

  await advanceTime(MINUTE_MS);

  const events = getLastEvents(reportDiagnostics);
  expect(reportDiagnostics).toHaveBeenCalledTimes(1);
  expect(events.at(-1)).toMatchObject({ screen: 'Settings', errorCode: 'TIMEOUT' });
  expect(diagnosticBatchSchema.validateSync({ events }, { stripUnknown: true })).toEqual({
    events,
  });
});

test('a batch that fails is sent again', async () => {
  const reportDiagnostics = await renderWithReporter();
  reportDiagnostics.mockRejectedValueOnce(new Error('Unavailable'));
  recordDiagnosticError('BUSY');

  await advanceTime(2 * MINUTE_MS);

  const [firstCall, secondCall] = reportDiagnostics.mock.calls;
  expect(firstCall[0].events.at(-1).errorCode).toBe('BUSY');
  expect(secondCall).toEqual(firstCall);
});

test('the queue holds at most one batch', async () => {
  const reportDiagnostics = await renderWithReporter();
  for (const errorCode of Array(200).fill('BUSY')) recordDiagnosticError(errorCode);

  await advanceTime(MINUTE_MS);

  expect(getLastEvents(reportDiagnostics)).toHaveLength(MAX_DIAGNOSTIC_BATCH_SIZE);
});

test('a render error is reported with the screen that threw', async () => {
  const reportDiagnostics = await renderCrashingScreen();

  await advanceTime(MINUTE_MS);

  expect(getLastEvents(reportDiagnostics).at(-1)).toMatchObject({
    screen: 'Help',
    errorCode: 'RENDER_ERROR',
  });
});

test('after a render error the shopper can go to Home', async () => {
  await renderCrashingScreen();

  await pressButton('Go to Home');

  await screen.findByLabelText('My page');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
