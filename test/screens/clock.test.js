import { HOUR_MS, SECOND_MS } from '@showcart/domain';
import { createClock } from '@/services/clock';
import { fetchServerStatus } from '@/services/serverStatus';
import { NOW } from './support/documents';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

/** A server an hour ahead. Each call takes the next `[requestMs, responseMs]` of `latencies`. */
function createDelayedBackend(latencies) {
  return {
    async callFunction() {
      if (latencies.length === 0) throw new Error('no response');
      const [requestMs, responseMs] = latencies.shift();
      jest.advanceTimersByTime(requestMs);
      const now = Date.now() + HOUR_MS;
      jest.advanceTimersByTime(responseMs);
      return { now };
    },
  };
}

test("ticks fall on the server's whole seconds", () => {
  const clock = createClock();
  clock.setOffset(HOUR_MS + 250);
  clock.startTicking(jest.fn());
  const tickTimes = [];
  clock.subscribe(() => tickTimes.push(clock.getTickTime() - NOW - HOUR_MS));

  jest.advanceTimersByTime(2 * SECOND_MS);

  expect(tickTimes).toEqual([1000, 2000]);
});

test.each([HOUR_MS, -HOUR_MS])('a jump of %d ms in the device clock is reported once', (jumpMs) => {
  const handleTimeJump = jest.fn();
  createClock().startTicking(handleTimeJump);

  jest.setSystemTime(NOW + jumpMs);
  jest.advanceTimersByTime(10 * SECOND_MS);

  expect(handleTimeJump).toHaveBeenCalledTimes(1);
});

test('the offset allows for the latency of the response', async () => {
  const { clockOffsetMs } = await fetchServerStatus(createDelayedBackend([[40, 40]]));

  expect(clockOffsetMs).toBe(HOUR_MS);
});

test('a slow round trip is measured again', async () => {
  const { clockOffsetMs } = await fetchServerStatus(
    createDelayedBackend([
      [40, 4000],
      [40, 40],
    ]),
  );

  expect(clockOffsetMs).toBe(HOUR_MS);
});

test('a slow round trip is used if the second call fails', async () => {
  const { clockOffsetMs } = await fetchServerStatus(createDelayedBackend([[4000, 100]]));

  expect(clockOffsetMs).toBe(HOUR_MS);
});
