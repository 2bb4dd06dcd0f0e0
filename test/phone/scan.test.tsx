import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import { HAM, UNKNOWN_UPC } from '../support/products';
import { renderApp } from './support/renderApp';
import { pressControl, typeText } from './support/userActions';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function renderScan({ granted = true } = {}) {
  useCameraPermissions.mockReturnValue([{ granted, canAskAgain: false }, jest.fn(), jest.fn()]);
  return renderApp('scan', { foods: [HAM] });
}

async function scanBarcode(result) {
  fireEvent(await screen.findByTestId('barcode-camera'), 'barcodeScanned', result);
}

test('a UPC-A that iOS reports as a 12-digit EAN-13 opens its product', async () => {
  await renderScan();
  await scanBarcode({ type: 'ean13', data: '011110201065' });
  expect(await screen.findByText(HAM.name)).toBeOnTheScreen();
});

test('offline, an unknown barcode still leads to a custom food with that barcode', async () => {
  await renderScan();
  await scanBarcode({ type: 'upc_a', data: UNKNOWN_UPC });
  await screen.findByText("You're offline – try again later");
  await pressControl('Create custom food');
  expect(await screen.findByLabelText('Barcode (optional)')).toHaveDisplayValue(UNKNOWN_UPC);
});

test('the torch button turns the torch on', async () => {
  await renderScan();
  await pressControl('Turn torch on');
  expect(screen.getByTestId('barcode-camera')).toHaveProp('enableTorch', true);
});

test('a denied permission offers the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScan({ granted: false });
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('typed digits with a wrong check digit are rejected at the field', async () => {
  await renderScan({ granted: false });
  await typeText('Or type the barcode', '036000291453');
  await pressControl('Look up');
  expect(await screen.findByHintText(/Check the digits/)).toHaveDisplayValue('036000291453');
});

test('the uncorrected product cannot be logged while its corrected copy loads', async () => {
  const product = { ...HAM, nutrients: { satFatG: 10 } };
  const { database } = await renderApp(`food/${product.id}`, { foods: [product] });
  await pressControl('Add from the label');
  await typeText('Cholesterol (mg)', '20');
  jest.spyOn(database, 'selectRows').mockReturnValue(new Promise(() => {}));

  await pressControl('Save');

  await waitFor(() => expect(screen.queryByLabelText('Cholesterol (mg)')).toBeNull());
  expect(screen.queryByRole('button', { name: 'Add to log' })).toBeNull();
});
