// Sends text messages through the operator's relay. docs/accounts.md has the contract.
import { SECOND_MS } from '../domain/index.js';

const RELAY_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmsClient({ relayUrl, apiKey }) {
  return {
    async sendSms({ to, text }) {
      const response = await fetch(relayUrl, {
        method: 'POST',
        headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS relay returned status ${response.status}`);
    },
  };
}
