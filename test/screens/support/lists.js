// Drives the PagedList of the focused screen. Jest has no layout, so a list never scrolls by itself.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export function listLoadedIds() {
  return screen.getByTestId('pagedList').props.data.map(({ id }) => id);
}

export async function scrollToListEnd() {
  await act(async () => fireEvent(screen.getByTestId('pagedList'), 'endReached'));
  await advanceTime(0);
}
