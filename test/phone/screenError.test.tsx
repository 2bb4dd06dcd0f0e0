import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AboutScreen } from '@/screens/About/AboutScreen';

import { renderApp } from './support/renderApp';

jest.mock('@/screens/About/AboutScreen', () => ({ AboutScreen: jest.fn() }));

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  AboutScreen.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp('about');
});

test('a screen that throws offers a way back to Day Log', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Back to today’s log' }));
  expect(await screen.findByRole('button', { name: 'Quick Entry' })).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('Retry renders a screen that no longer throws', async () => {
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  AboutScreen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(retryButton);
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
