import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { EGG } from '../support/foods';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
}

testOnAndroid('Back leaves a Browse category without closing Add Food', async () => {
  await renderApp('add-food', { foods: [{ ...EGG, subcategory: 'Eggs' }] });
  await pressControl('Browse', 'tab');
  fireEvent.press(await screen.findByText('Dairy and eggs'));
  await screen.findByText('Eggs');
  await pressHardwareBack();
  expect(screen.getByRole('button', { name: /Dairy and eggs/ })).toBeOnTheScreen();
});

testOnAndroid('Back asks before discarding typed text', async () => {
  await renderApp('quick-entry');
  await typeText('Cholesterol (mg)', '150');
  await pressHardwareBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
