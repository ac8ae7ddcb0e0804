// Reads what the server sent, from the local outbox.
import { normalizeDestination } from '@showcart/domain';
import { getAddresses } from '../../dev/stack/environment.js';

/** Resolves to the newest `{ channel, text, code }` sent to `destination`, in any spelling. */
export async function readLatestMessage(destination) {
  const response = await fetch(`${getAddresses().urls.standIns}/outbox/messages`);
  const messages = await response.json();
  const message = messages.find(({ to }) => to === normalizeDestination(destination));
  if (!message) throw new Error(`The outbox has no message for destination ${destination}`);
  return message;
}

export async function readSignInCode(destination) {
  const { code } = await readLatestMessage(destination);
  return code;
}
