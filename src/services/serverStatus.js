// The server's time and optional features.

// A slow round trip is mostly a cold start, which ends before the server reads its clock.
const MAX_RESPONSE_LATENCY_MS = 100;

export async function fetchServerStatus(backend) {
  const sentAt = Date.now();
  const { now, ...features } = await backend.callFunction('getServerStatus');
  const receivedAt = Date.now();
  const latencyMs = Math.min((receivedAt - sentAt) / 2, MAX_RESPONSE_LATENCY_MS);
  return { ...features, clockOffsetMs: Math.round(now + latencyMs - receivedAt) };
}
