// The app's one clock: device time corrected by an offset from the server's.
import { SECOND_MS } from '@showcart/domain';

// A longer gap between two ticks means that the app slept or the device clock was changed.
const MAX_TICK_GAP_MS = 5 * SECOND_MS;

export function createClock() {
  const subscribers = new Set();
  let offsetMs = 0;
  let lastTickDeviceTime = Date.now();
  let timer = null;
  let handleTimeJump = null;

  function emitTick() {
    const deviceTime = Date.now();
    const hasJumped = Math.abs(deviceTime - lastTickDeviceTime) > MAX_TICK_GAP_MS;
    lastTickDeviceTime = deviceTime;
    clearTimeout(timer);
    // Ticks fall on the server's whole seconds, where slots start and end.
    timer = setTimeout(emitTick, SECOND_MS - ((deviceTime + offsetMs) % SECOND_MS));
    subscribers.forEach((notify) => notify());
    if (hasJumped) handleTimeJump();
  }

  return {
    getNow: () => Date.now() + offsetMs,
    /** Constant between ticks, as useSyncExternalStore requires. */
    getTickTime: () => lastTickDeviceTime + offsetMs,
    getOffset: () => offsetMs,
    toServerTime: (deviceTime) => deviceTime + offsetMs,
    subscribe(notify) {
      subscribers.add(notify);
      return () => subscribers.delete(notify);
    },
    setOffset(nextOffsetMs) {
      offsetMs = nextOffsetMs;
      if (timer !== null) emitTick();
    },
    startTicking(onTimeJump) {
      handleTimeJump = onTimeJump;
      emitTick();
    },
    stopTicking() {
      clearTimeout(timer);
      timer = null;
    },
  };
}
