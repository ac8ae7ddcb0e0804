// DiagnosticEvents: screen views and error codes, queued in memory and sent in batches.
import { MAX_DIAGNOSTIC_BATCH_SIZE, toShopError } from '@showcart/domain';

let currentScreen = 'Launch';
let queuedEvents = [];

// A full queue drops its oldest events.
function setQueuedEvents(events) {
  queuedEvents = events.slice(-MAX_DIAGNOSTIC_BATCH_SIZE);
}

function queueEvent(errorCode) {
  setQueuedEvents([...queuedEvents, { screen: currentScreen, errorCode, deviceTime: Date.now() }]);
}

export function recordScreenView(screen) {
  if (screen === currentScreen) return;
  currentScreen = screen;
  queueEvent(null);
}

/** Only the code is recorded, because a message may quote personal data. */
export function recordDiagnosticError(errorCode) {
  queueEvent(errorCode);
}

/** A rejection handler for work whose failure the shopper cannot act on. */
export function recordBackgroundError(error) {
  queueEvent(toShopError(error).code);
}

/** Never rejects: a batch that fails is queued again. */
export async function sendDiagnostics({ backend, clock, deviceInfo }) {
  const batch = queuedEvents;
  if (batch.length === 0) return;
  queuedEvents = [];
  const events = batch.map(({ screen, errorCode, deviceTime }) => ({
    ...deviceInfo,
    screen,
    errorCode,
    at: clock.toServerTime(deviceTime),
  }));
  try {
    await backend.callFunction('reportDiagnostics', { events });
  } catch {
    setQueuedEvents([...batch, ...queuedEvents]);
  }
}
