import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('a guest sees the five tabs', async () => {
  await renderApp();

  for (const label of ['Home', 'Schedule', 'Shop', 'Cart', 'My page']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});
