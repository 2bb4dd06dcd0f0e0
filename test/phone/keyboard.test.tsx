import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider.android';

function renderWithOpenKeyboard(height) {
  // The Keyboard module tracks events only once it has been loaded.
  Keyboard.isVisible();
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } });
  render(<KeyboardAvoider />);
}

test('an Android route avoids a keyboard that was open before it mounted', () => {
  renderWithOpenKeyboard(300);
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('an Android route regains its height when the keyboard closes', () => {
  renderWithOpenKeyboard(300);
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
