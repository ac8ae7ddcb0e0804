// Drives the purchase screens in screen tests.
import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name, role = 'button') {
  // An open sheet renders last.
  const button = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(button));
}

export async function enterPin(pin) {
  for (const digit of pin) {
    const keypad = await screen.findByLabelText('PIN keypad');
    await act(async () => fireEvent.press(within(keypad).getByText(digit)));
  }
}

export function updateDocument(backend, path, data) {
  return act(() => backend.commitWrites([{ type: 'update', path, data }]));
}
