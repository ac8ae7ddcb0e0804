// The server's time and optional features.

// A slow round trip is mostly a cold start, which ends before the server reads its clock.
const MAX_RESPONSE_LATENCY_MS = 100;
// The offset's error is at most the round trip, so a slower one is measured a second time.
const MAX_ACCURATE_ROUND_TRIP_MS = 700;

async function sampleServerStatus(backend) {
  const sentAt = Date.now();
  const { now, ...features } = await backend.callFunction('getServerStatus');
  const receivedAt = Date.now();
  const roundTripMs = Math.abs(receivedAt - sentAt);
  const latencyMs = Math.min(roundTripMs / 2, MAX_RESPONSE_LATENCY_MS);
  const clockOffsetMs = Math.round(now + latencyMs - receivedAt);
  return { roundTripMs, status: { ...features, clockOffsetMs } };
}

export async function fetchServerStatus(backend) {
  const firstSample = await sampleServerStatus(backend);
  if (firstSample.roundTripMs <= MAX_ACCURATE_ROUND_TRIP_MS) return firstSample.status;
  const secondSample = await sampleServerStatus(backend).catch(() => firstSample);
  return (secondSample.roundTripMs < firstSample.roundTripMs ? secondSample : firstSample).status;
}
